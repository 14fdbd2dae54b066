import type { WakeOnLanStatus } from '@armrest/shared';

export type WakeSupport =
  'enabled' | 'disabled_wired' | 'disabled_wireless' | 'unsupported' | 'unknown';

/** Only `enabled` allows a promise that the phone can wake the box. */
export function getWakeSupport(
  status: WakeOnLanStatus | undefined,
  macAddresses: string[],
): WakeSupport {
  if (!status || macAddresses.length === 0) return 'unknown';
  if (status.state !== 'disabled') return status.state;
  return status.isWired ? 'disabled_wired' : 'disabled_wireless';
}
