import type { SleepTimer } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useCanFitRowIcon } from '../../hooks/useWindowSize';
import { useLiveState } from '../../hooks/useLiveState';
import { describeActionError } from '../../services/actions/describeActionError';
import { BoxStillOnError } from '../../services/actions/powerAction';
import { colors } from '../../theme';
import { formatSleepDelay, useCancelSleepTimer } from './useSleepTimer';

interface Props {
  state: SleepTimer['state'];
}

export function SleepTimerRow({ state }: Props) {
  const { t } = useTranslation();
  const hasIcon = useCanFitRowIcon();
  const { id: boxId, name } = useActiveBox();
  const inhibitors = useLiveState(boxId, ({ telemetry }) => telemetry?.sleepTimer?.inhibitors);
  const duration = useLiveState(boxId, ({ telemetry }) =>
    formatSleepDelay(telemetry?.sleepTimer?.remainingS ?? 0),
  );
  const cancellation = useCancelSleepTimer();
  const hasFailed = state === 'failed';

  function getTitle(): string {
    if (hasFailed) return t('power.timer.failed');
    if (state === 'downloading' || state === 'playing')
      return t('power.timer.sleepsAfterDownloads');
    return t('power.timer.sleepsIn', { duration });
  }

  const subtitle = hasFailed
    ? describeActionError(new BoxStillOnError('suspend', inhibitors), 'suspend', name)
    : t(`power.timer.hints.${state}`);
  const color = hasFailed ? colors.caution : colors.violet;
  return (
    <ListRow
      title={getTitle()}
      subtitle={subtitle}
      leading={hasIcon && <IconTile icon={hasFailed ? 'alert-triangle' : 'clock'} color={color} />}
      trailing={
        <Button
          label={t(hasFailed ? 'common.dismiss' : 'common.cancel')}
          accessibilityLabel={t(hasFailed ? 'common.dismiss' : 'power.timer.cancel')}
          variant="secondary"
          isCompact
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate()}
        />
      }
    />
  );
}
