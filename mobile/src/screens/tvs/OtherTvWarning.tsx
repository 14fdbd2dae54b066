import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { TvPairingStep, TvPairingTarget } from '../../services/tv/tv.types';
import { colors } from '../../theme';

interface Props {
  target: TvPairingTarget;
  step: Extract<TvPairingStep, { name: 'confirming_other_tv' }>;
  onCancel: () => void;
}

export function OtherTvWarning({ target, step, onCancel }: Props) {
  const { t } = useTranslation();
  const { savedName: name, canReplace, submitChoice } = step;
  const title = t('tv.otherTv.title');
  useAnnouncement(title);
  return (
    <>
      <HeroHeading
        graphic={<IconTile icon="alert-triangle" color={colors.caution} shape="large" />}
        title={title}
        message={t(canReplace ? 'tv.otherTv.message' : 'tv.otherTv.savedMessage', {
          name,
          ip: target.ip,
        })}
      />
      <Button label={t('tv.otherTv.keepBoth')} onPress={() => submitChoice('keepBoth')} />
      {canReplace && (
        <Button
          label={t('tv.otherTv.replace', { name })}
          variant="dangerTinted"
          onPress={() => submitChoice('replace')}
        />
      )}
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
