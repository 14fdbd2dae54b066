import { pollUntil } from '@armrest/shared';
import { t } from 'i18next';
import type { Box } from '../../types/box.types';
import { describeError } from '../agent/describeError';

/** Covers a start from power-off. */
export const WAKE_TIMEOUT_MS = 60_000;
const PROBE_INTERVAL_MS = 1000;

class WakeError extends Error {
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

export interface WakeContext {
  box: Pick<Box, 'macAddresses' | 'lastIp'>;
  sendWakePackets: (target: { macAddresses: string[]; targetIp: string }) => Promise<void>;
  /** Resolves to whether the box answers now. */
  probeBox: () => Promise<boolean>;
  getRemainingShutdownMs: () => number;
}

/** Sends Wake-on-LAN until the box answers. Resolves after one probe when it is awake already. */
export async function wakeBox(context: WakeContext, signal: AbortSignal): Promise<void> {
  const { box, sendWakePackets, probeBox } = context;
  const { macAddresses, lastIp: targetIp } = box;
  let hasSentPackets = false;

  async function attemptWake(): Promise<boolean> {
    const sending = sendWakePackets({ macAddresses, targetIp })
      .then(() => true)
      .catch(() => false);
    if (await probeBox()) return true;
    if (await sending) hasSentPackets = true;
    if (hasSentPackets) return false;
    const errorCode = macAddresses.length === 0 ? 'no_mac_address' : 'send_failed';
    throw new WakeError(errorCode, `No magic packet was sent: targetIp=${targetIp}`);
  }

  const pollOptions = { intervalMs: PROBE_INTERVAL_MS, signal };
  const remainingShutdownMs = context.getRemainingShutdownMs();
  // An answer from a box that is still going to sleep must not count as awake.
  if (remainingShutdownMs > 0) {
    await pollUntil(async () => !(await probeBox()), {
      ...pollOptions,
      timeoutMs: remainingShutdownMs,
    });
  }
  if (await pollUntil(attemptWake, { ...pollOptions, timeoutMs: WAKE_TIMEOUT_MS })) return;
  const details = `targetIp=${targetIp} timeoutMs=${WAKE_TIMEOUT_MS}`;
  throw new WakeError('timed_out', `Box did not answer: ${details}`);
}

export function describeWakeError(error: unknown): string {
  return error instanceof WakeError ? t(`wake.errors.${error.errorCode}`) : describeError(error);
}
