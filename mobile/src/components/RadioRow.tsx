import type { ComponentProps } from 'react';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface Props extends ComponentProps<typeof ListRow> {
  isSelected: boolean;
}

/** One of several rows, of which one is chosen. */
export function RadioRow({ isSelected, ...rowProps }: Props) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
