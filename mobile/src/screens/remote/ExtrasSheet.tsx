import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import type { DeviceControls } from './remote.types';

interface Props {
  controls: DeviceControls;
  onClose: () => void;
}

export function ExtrasSheet({ controls: { extras, extrasLabel, notice }, onClose }: Props) {
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {extrasLabel}
      </AppText>
      {extras ?? notice}
    </Sheet>
  );
}
