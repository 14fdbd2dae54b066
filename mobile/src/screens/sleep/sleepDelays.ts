import { t } from 'i18next';
import { formatElapsedTime } from '../../utils/formatTime';

const HOUR_S = 3600;

export const SLEEP_DELAYS_S = [HOUR_S / 4, HOUR_S / 2, HOUR_S, 2 * HOUR_S];
export const DEFAULT_SLEEP_DELAY_S = HOUR_S / 2;

/** `30 min`, `1h 12m` or `2 h`. It rounds up, so the last minute does not read as 0. */
export function formatSleepDelay(delayS: number): string {
  const roundedS = Math.max(1, Math.ceil(delayS / 60)) * 60;
  if (roundedS % HOUR_S !== 0) return formatElapsedTime(roundedS);
  return t('power.sleep.hours', { hours: roundedS / HOUR_S });
}
