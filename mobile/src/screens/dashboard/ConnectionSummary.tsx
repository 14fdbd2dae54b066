import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { DETAIL_SEPARATOR, joinDetails } from '../../utils/joinDetails';
import { useFocusedLiveState } from './useFocusedLiveState';

interface Props {
  boxId: string;
}

/** Inline text such as "Online · Game Mode · 4 ms". A narrow window omits the latency. */
export function ConnectionSummary({ boxId }: Props) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const status = useBoxStatus(boxId);
  const session = useFocusedLiveState(boxId, (state) => state.telemetry?.session ?? 'unknown');
  const latencyMs = useFocusedLiveState(boxId, (state) => state.history.at(-1)?.latencyMs);

  if (status !== 'online') return t(`box.status.${status}`);
  const statusText = joinDetails([
    t('box.status.online'),
    session !== 'unknown' && t(`box.session.${session}`),
  ]);
  if (isNarrowWindow) return statusText;
  return (
    <>
      {statusText}
      {DETAIL_SEPARATOR}
      <AppText variant="mono">{t('common.milliseconds', { value: latencyMs })}</AppText>
    </>
  );
}
