import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BoxHeader } from '../../components/box/BoxHeader';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useHasLargeText, useIsNarrowWindow } from '../../hooks/useWindowSize';
import { colors } from '../../theme';
import { DETAIL_SEPARATOR, joinDetails } from '../../utils/joinDetails';
import { useBoxHealth } from './useBoxHealth';
import { useFocusedLiveState } from './useFocusedLiveState';

export function DashboardHeader() {
  const { t } = useTranslation();
  const { id, name } = useActiveBox();
  const { verdict, failedUnits } = useBoxHealth();

  if (verdict.status !== 'failed' && failedUnits.length === 0) {
    return <BoxHeader title={name} subtitle={<ConnectionSummary boxId={id} />} />;
  }
  return (
    <BoxHeader
      title={name}
      subtitle={t('dashboard.needsAttention')}
      indicatorColor={colors.danger}
    />
  );
}

/** Inline text such as "Online · Game Mode · 4 ms". The latency is omitted if it cannot fit. */
function ConnectionSummary({ boxId }: { boxId: string }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const status = useBoxStatus(boxId);
  const session = useFocusedLiveState(boxId, (state) => state.telemetry?.session ?? 'unknown');
  const latencyMs = useFocusedLiveState(boxId, (state) => state.history.at(-1)?.latencyMs);

  if (status !== 'online') return t(`box.status.${status}`);
  const statusText = joinDetails([
    t('box.status.online'),
    session !== 'unknown' && t(`box.session.${session}`),
  ]);
  if (hasLargeText || isNarrowWindow) return statusText;
  return (
    <>
      {statusText}
      {DETAIL_SEPARATOR}
      <AppText variant="mono">{t('common.milliseconds', { value: latencyMs })}</AppText>
    </>
  );
}
