import { t } from 'i18next';
import { describeError } from '../agent/describeError';
import type { WakeDelivery } from '../network/wakeOnLan';

/** Long enough for a box to boot from power-off. */
export const WAKE_TIMEOUT_MS = 60_000;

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

export function describeWakeError(error: unknown): string {
  return error instanceof WakeError ? t(`wake.errors.${error.errorCode}`) : describeError(error);
}
