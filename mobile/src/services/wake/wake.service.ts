import { t } from 'i18next';
import { describeError } from '../agent/describeError';

/** Long enough for a box to boot from power-off. */
export const WAKE_TIMEOUT_MS = 60_000;

export class WakeError extends Error {
  override readonly name = 'WakeError';

  constructor(
    readonly errorCode: 'no_mac_address' | 'send_failed' | 'timed_out',
    message: string,
  ) {
    super(message);
  }
}

/** Sends Wake-on-LAN. Resolves when one route has sent, and rejects when all have failed. */
export type WakeSender = (target: { macAddresses: string[]; targetIp: string }) => Promise<void>;

export function describeWakeError(error: unknown): string {
  return error instanceof WakeError ? t(`wake.errors.${error.errorCode}`) : describeError(error);
}
