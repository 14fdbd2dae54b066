import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { isShutdownStatus } from '../services/polling/shutdown';
import { formatClockTime, formatTimeAgo } from '../utils/formatTime';
import { useBoxStatus } from './useBoxStatus';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useLiveState } from './useLiveState';

const REFRESH_INTERVAL_MS = 5000;

/** For a box that is down: "Since 23:40 yesterday" after a known shutdown, else when it was last seen. */
export function useDowntimeText(boxId: string): string {
  const { t } = useTranslation();
  const status = useBoxStatus(boxId);
  const shutdown = useLiveState(boxId, (state) => state.shutdown);
  const lastSeenAt = useLiveState(boxId, (state) => state.lastSeenAt);
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);

  if (!shutdown || !isShutdownStatus(status)) {
    if (lastSeenAt === null) return t('box.neverSeen');
    return t('box.lastSeen', { timeAgo: formatTimeAgo(lastSeenAt, currentTimeMs) });
  }

  const { actionId, startedAtMs, isStartUnknown } = shutdown;
  if (actionId === 'reboot') return t('power.reconnects');
  if (isStartUnknown) return t('power.afterDownloads');
  if (dayjs(startedAtMs).add(1, 'day').isSame(currentTimeMs, 'day')) {
    return t('power.sinceYesterday', { time: formatClockTime(startedAtMs, startedAtMs, 'minute') });
  }
  return t('power.since', { time: formatClockTime(startedAtMs, currentTimeMs, 'minute') });
}
