import { colors } from '../theme';
import { Icon } from './Icon';

interface Props {
  isSelected: boolean;
}

/** The trailing mark of a row with the `radio` role. */
export function SelectionMark({ isSelected }: Props) {
  if (isSelected) return <Icon name="check-circle" color={colors.brand} />;
  return <Icon name="circle" color={colors.textSecondary} />;
}
