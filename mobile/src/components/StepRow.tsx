import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../theme';
import { joinDetails } from '../utils/joinDetails';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

type StepRowStatus = 'pending' | 'running' | 'passed' | 'failed' | 'unknown';

const STATUS_TILES: Record<StepRowStatus, { color: string; icon?: IconName }> = {
  pending: { color: colors.textSecondary },
  running: { color: colors.brand },
  passed: { color: colors.positive, icon: 'check' },
  failed: { color: colors.caution, icon: 'alert-triangle' },
  unknown: { color: colors.textSecondary, icon: 'minus' },
};

interface Props {
  status: StepRowStatus;
  /** Shown until the step has a result. */
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

/** One step of a sequence, or one check of a list. */
export function StepRow({ status, icon, title, subtitle, onPress }: Props) {
  const { t } = useTranslation();
  const isRunning = status === 'running';
  return (
    <ListRow
      accessible
      aria-label={joinDetails([title, t(`common.stepStatus.${status}`), subtitle])}
      aria-busy={isRunning}
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} {...STATUS_TILES[status]} />}
      trailing={isRunning ? <ActivityIndicator aria-hidden color={colors.brand} /> : undefined}
      isDisabled={status === 'pending'}
      onPress={onPress}
    />
  );
}
