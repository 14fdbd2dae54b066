import type { ComponentProps } from 'react';
import { colors } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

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

/** The trailing mark of a row with the `radio` role. */
export function SelectionMark({ isSelected }: Pick<Props, 'isSelected'>) {
  if (isSelected) return <Icon name="check-circle" color={colors.brand} />;
  return <Icon name="circle" color={colors.textSecondary} />;
}
