import { useRepeatingPress } from '../hooks/useRepeatingPress';
import type { IconName } from './Icon';
import { KeyTile } from './KeyTile';

interface Props {
  icon: IconName;
  label: string;
  'aria-label'?: string;
  isDisabled: boolean;
  /** Called once for a tap, and repeatedly while the key is held. */
  onPress: () => void;
}

export function RepeatingKeyTile({ onPress, ...tileProps }: Props) {
  const pressProps = useRepeatingPress(onPress, tileProps.isDisabled);
  return <KeyTile {...tileProps} {...pressProps} />;
}
