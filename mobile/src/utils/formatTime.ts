import dayjs from 'dayjs';
import { t } from 'i18next';

function splitDuration(totalSeconds: number) {
  const totalMinutes = Math.max(0, Math.floor(totalSeconds / 60));
  return {
    days: Math.floor(totalMinutes / (24 * 60)),
    hours: Math.floor(totalMinutes / 60) % 24,
    minutes: totalMinutes % 60,
  };
}

/** The two largest units: `3d 4h`, `2 h 5 min`, `2 h` or `42 min`. */
export function formatElapsedTime(totalSeconds: number): string {
  const { days, hours, minutes } = splitDuration(totalSeconds);
  if (days > 0) return t('common.duration.days', { days, hours });
  if (hours === 0) return t('common.duration.minutes', { minutes });
  if (minutes === 0) return t('common.duration.hours', { hours });
  return t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** `time` is an ISO 8601 string or milliseconds. A time in the future reads as "just now". */
export function formatTimeAgo(time: string | number, currentTimeMs: number): string {
  const { days, hours, minutes } = splitDuration(dayjs(currentTimeMs).diff(time, 'second'));
  if (days > 0) return t('common.timeAgo.days', { count: days });
  if (hours > 0) return t('common.timeAgo.hours', { hours });
  if (minutes > 0) return t('common.timeAgo.minutes', { minutes });
  return t('common.timeAgo.now');
}

/** `07:58` for a time on the day of `currentTime`, and with its date on any other day. */
export function formatClockTime(
  time: string | number,
  currentTime: string | number,
  precision: 'minute' | 'second',
): string {
  const date = dayjs(time);
  if (date.isSame(currentTime, 'day'))
    return date.format(t(`common.timeFormat.${precision}.today`));
  const range = date.isSame(currentTime, 'year') ? 'thisYear' : 'otherYear';
  return date.format(t(`common.timeFormat.${precision}.${range}`));
}

/** `today`, `yesterday`, `Tuesday`, `last week` or `8 months ago`, by calendar days. */
export function formatDaysAgo(time: string | number, currentTimeMs: number): string {
  const day = dayjs(time).startOf('day');
  const today = dayjs(currentTimeMs).startOf('day');
  for (const unit of ['year', 'month', 'week'] as const) {
    const count = today.diff(day, unit);
    if (count > 0) return t(`common.daysAgo.${unit}`, { count });
  }
  const dayCount = today.diff(day, 'day');
  if (dayCount > 1) return day.format('dddd');
  return t(dayCount === 1 ? 'common.daysAgo.yesterday' : 'common.daysAgo.today');
}

/** `42 min`, `2 h 5 min`, and from 10 hours on `41 h`: players count hours, not days. */
export function formatPlayTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  return hours < 10 ? formatElapsedTime(totalSeconds) : t('common.duration.hours', { hours });
}
