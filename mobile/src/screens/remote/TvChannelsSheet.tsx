import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { ChannelPad } from './ChannelPad';
import type { TvKeyProps } from './remote.types';

interface Props extends TvKeyProps {
  onClose: () => void;
}

export function TvChannelsSheet({ onClose, ...keyProps }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('remote.channels.key')}
      </AppText>
      <ChannelPad {...keyProps} />
    </Sheet>
  );
}
