import { useMemo } from 'react';
import { createSearchFilter } from '../utils/searchText';

/** The items whose name matches `searchText`. Names are normalized once, not at each keystroke. */
export function useNameSearch<Item extends { name: string }>(
  items: readonly Item[],
  searchText: string,
): readonly Item[] {
  const filterItems = useMemo(() => createSearchFilter(items, ({ name }) => name), [items]);
  return useMemo(() => filterItems(searchText), [filterItems, searchText]);
}
