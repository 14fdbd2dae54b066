import type { WakeOnLanStatus } from '@armrest/shared';
import { t } from 'i18next';
import { describeError } from '../agent/describeError';
import type { WakeDelivery } from '../network/wakeOnLan';

/** Long enough for a box to boot from power-off. */
export const WAKE_TIMEOUT_MS = 60_000;
const MAX_RESUME_AGE_MS = 2 * 60_000;

export class WakeError extends Error {
  override readonly name = 'WakeError';

  constructor(
    readonly errorCode: 'no_mac_address' | 'send_failed' | 'broadcast_refused' | 'timed_out',
    message: string,
  ) {
    super(message);
  }
}

/** Sends Wake-on-LAN. A relay by another box counts as a broadcast. Rejects when nothing was sent. */
export type WakeSender = (target: {
  macAddresses: string[];
  targetIp: string;
}) => Promise<WakeDelivery>;

/** An older attempt is not resumed, so that nothing turns on when the app is opened hours later. */
export function canResumeWake(attemptedAtMs: number, currentTimeMs: number): boolean {
  return Math.abs(currentTimeMs - attemptedAtMs) < MAX_RESUME_AGE_MS;
}

export function describeWakeError(error: unknown): string {
  return error instanceof WakeError ? t(`wake.errors.${error.errorCode}`) : describeError(error);
}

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
