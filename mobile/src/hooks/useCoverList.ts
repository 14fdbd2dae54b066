import type { Game } from '@armrest/shared';
import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';

const STATIC_LIST_PROPS = {
  keyExtractor: ({ appId }: Pick<Game, 'appId'>) => String(appId),
  // Skip the download for a cover that scrolls out of view within 100 ms.
  viewabilityConfig: { minimumViewTime: 100 },
  // By default, a change of order would scroll the list to the new index of its top visible game.
  maintainVisibleContentPosition: { disabled: true },
  indicatorStyle: 'white',
} as const;

/** The props of a `FlashList` of games, and a test for whether an item's cover should download. */
export function useCoverList() {
  const [visibleItems, setVisibleItems] = useState<ViewToken<unknown>[]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<unknown>[] }) => setVisibleItems(viewableItems),
    [],
  );
  return {
    listProps: { ...STATIC_LIST_PROPS, onViewableItemsChanged },
    isIndexVisible: (index: number) => visibleItems.some((item) => item.index === index),
  };
}
