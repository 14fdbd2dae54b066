import { useTranslation } from 'react-i18next';
import { formatTimeAgo } from '../utils/formatTime';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useLiveState } from './useLiveState';

const REFRESH_INTERVAL_MS = 5000;

export function useLastSeenText(boxId: string): string {
  const { t } = useTranslation();
  const lastSeenAt = useLiveState(boxId, (state) => state.lastSeenAt);
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  if (lastSeenAt === null) return t('box.neverSeen');
  return t('box.lastSeen', { timeAgo: formatTimeAgo(lastSeenAt, currentTimeMs) });
}
