import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getDefaultTvName } from '../../services/tv/savedTvs';
import type { TvPairingStep, TvPairingTarget } from '../../services/tv/tv.types';
import { colors } from '../../theme';
import { TvCodeForm } from './TvCodeForm';

type ProgressStep = Exclude<TvPairingStep, { name: 'confirming_other_tv' }>;

const STEP_ICONS: Record<ProgressStep['name'], IconName> = {
  connecting: 'wifi',
  awaiting_acceptance: 'tv',
  awaiting_code: 'tv',
};

interface Props {
  target: TvPairingTarget;
  step: ProgressStep;
  onCancel: () => void;
}

export function TvPairingProgress({ target, step, onCancel }: Props) {
  const { t } = useTranslation();
  const title = t(`tv.pairing.${step.name}.title`);
  const name = getDefaultTvName(target);
  const button = t(target.kind === 'tizen' ? 'tv.pairing.allowButton' : 'tv.pairing.acceptButton');
  useAnnouncement(title);
  return (
    <>
      <HeroHeading
        graphic={<IconTile icon={STEP_ICONS[step.name]} color={colors.violet} shape="large" />}
        title={title}
        message={t(`tv.pairing.${step.name}.message`, { name, ip: target.ip, button })}
      />
      {step.name === 'connecting' && <ActivityIndicator aria-hidden color={colors.brand} />}
      {step.name === 'awaiting_code' && <TvCodeForm submitCode={step.submitCode} />}
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
