import { t } from 'i18next';

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** `1.8 TB`, `412 GB` or `0.4 GB`. */
export function formatGigabytes(gigabytes: number): string {
  if (Math.round(gigabytes) >= 1000)
    return t('common.terabytes', { value: roundToTenth(gigabytes / 1000) });
  const value = gigabytes >= 10 ? Math.round(gigabytes) : roundToTenth(gigabytes);
  return t('common.gigabytes', { value });
}
