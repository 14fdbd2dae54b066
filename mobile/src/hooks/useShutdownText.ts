import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../utils/formatTime';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useLiveState } from './useLiveState';

const REFRESH_INTERVAL_MS = 5000;

/** Such as "Since 23:40 yesterday". Empty unless the box is asleep, off or restarting. */
export function useShutdownText(boxId: string): string {
  const { t } = useTranslation();
  const shutdown = useLiveState(boxId, (state) => state.shutdown);
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  if (!shutdown) return '';

  const { actionId, startedAtMs, isStartUnknown } = shutdown;
  if (actionId === 'reboot') return t('power.reconnects');
  if (isStartUnknown) return t('power.afterDownloads');
  if (dayjs(startedAtMs).add(1, 'day').isSame(currentTimeMs, 'day')) {
    return t('power.sinceYesterday', { time: formatClockTime(startedAtMs, startedAtMs, 'minute') });
  }
  return t('power.since', { time: formatClockTime(startedAtMs, currentTimeMs, 'minute') });
}
