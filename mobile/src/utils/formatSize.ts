import { t } from 'i18next';

export const BYTES_PER_GB = 1e9;

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** `1.8 TB`, `412 GB`, `1.4 GB` or `50 MB`, with a no-break space before the unit. */
export function formatGigabytes(gigabytes: number): string {
  const megabytes = Math.round(gigabytes * 1000);
  if (megabytes < 1000) return t('common.megabytes', { value: megabytes });
  if (Math.round(gigabytes) >= 1000)
    return t('common.terabytes', { value: roundToTenth(gigabytes / 1000) });
  const value = gigabytes >= 10 ? Math.round(gigabytes) : roundToTenth(gigabytes);
  return t('common.gigabytes', { value });
}

export function formatBytes(byteCount: number): string {
  return formatGigabytes(byteCount / BYTES_PER_GB);
}
