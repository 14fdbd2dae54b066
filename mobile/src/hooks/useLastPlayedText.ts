import { useTranslation } from 'react-i18next';
import { formatDaysAgo } from '../utils/formatTime';
import { useAppRuntime } from './useAppRuntime';

/** `Played yesterday` or `Never played`. */
export function useLastPlayedText(lastPlayedAt: string | null): string {
  const { t } = useTranslation();
  const { platform } = useAppRuntime();
  if (lastPlayedAt === null) return t('games.details.neverPlayed');
  return t('games.details.lastPlayed', { day: formatDaysAgo(lastPlayedAt, platform.getTimeMs()) });
}
