import type { WakeOnLanStatus } from '@armrest/shared';

/** In `relayed` and `unicast_only` the box is set up, but the phone cannot broadcast. */
export type WakeSupport =
  | 'enabled'
  | 'relayed'
  | 'unicast_only'
  | 'disabled_wired'
  | 'disabled_wireless'
  | 'unsupported'
  | 'unknown';

/** Classifies the box's own Wake-on-LAN setup. */
export function getWakeSupport(status: WakeOnLanStatus, macAddresses: string[]): WakeSupport {
  if (macAddresses.length === 0) return 'unknown';
  if (status.state !== 'disabled') return status.state;
  return status.isWired ? 'disabled_wired' : 'disabled_wireless';
}
