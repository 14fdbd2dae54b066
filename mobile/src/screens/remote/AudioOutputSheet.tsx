import type { AudioOutput } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../theme';

const OUTPUT_ICONS: Record<AudioOutput['kind'], IconName> = {
  hdmi: 'tv',
  bluetooth: 'bluetooth',
  usb: 'headphones',
  other: 'speaker',
};

interface Props {
  outputs: AudioOutput[];
  onSelect: (outputId: string) => void;
  onClose: () => void;
}

export function AudioOutputSheet({ outputs, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const hasOutputs = outputs.length > 0;
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('remote.audio.outputTitle')}
      </AppText>
      <AppText color={colors.textSecondary}>
        {t(hasOutputs ? 'remote.audio.outputHint' : 'remote.audio.noOutputs')}
      </AppText>
      {hasOutputs && (
        <ListGroup>
          {outputs.map(({ id, name, kind, isActive }) => (
            <RadioRow
              key={id}
              leading={<IconTile icon={OUTPUT_ICONS[kind]} />}
              title={name}
              isSelected={isActive}
              onPress={() => {
                onClose();
                onSelect(id);
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
