import { pollUntil } from '@armrest/shared';
import type { WakeDelivery } from '../services/network/wakeOnLan';
import { findPairingError, hasAgentResponded } from '../services/polling/liveState';
import { getRemainingShutdownMs } from '../services/polling/shutdown';
import { WAKE_TIMEOUT_MS, WakeError, type WakeSender } from '../services/wake/wake.service';
import { getPairedBox } from './boxLookup';
import type { CoreRuntime } from './coreRuntime';

const PROBE_INTERVAL_MS = 1000;
// A unicast packet is unlikely to arrive, so the wait covers only a resume from sleep.
const UNICAST_TIMEOUT_MS = 15_000;

/** Resolves to whether the box responds. The probe is a poll, so every screen shows its result. */
async function probeBox({ pollBox }: CoreRuntime, boxId: string): Promise<boolean> {
  const liveState = await pollBox(boxId);
  const pairingError = findPairingError(liveState?.status);
  if (pairingError) throw pairingError;
  return hasAgentResponded(liveState);
}

/** Sends Wake-on-LAN until the box responds. Resolves after one probe when it is awake already. */
export async function wakeBox(
  runtime: CoreRuntime & { sendWakeOnLan: WakeSender },
  boxId: string,
  signal: AbortSignal,
): Promise<void> {
  const deliveries = new Set<WakeDelivery>();

  async function attemptWake(unicastDeadlineMs: number): Promise<boolean> {
    const { macAddresses, lastIp: targetIp } = getPairedBox(runtime, boxId).box;
    const sending = runtime
      .sendWakeOnLan({ macAddresses, targetIp })
      .then((delivery) => deliveries.add(delivery))
      .catch(() => undefined);
    if (await probeBox(runtime, boxId)) return true;
    await sending;
    if (deliveries.has('broadcast')) return false;
    if (deliveries.has('unicast')) {
      if (performance.now() < unicastDeadlineMs) return false;
      throw new WakeError('broadcast_refused', `Only unicast was sent: targetIp=${targetIp}`);
    }
    const errorCode = macAddresses.length === 0 ? 'no_mac_address' : 'send_failed';
    throw new WakeError(errorCode, `No magic packet was sent: targetIp=${targetIp}`);
  }

  await waitForShutdown(runtime, boxId, signal);
  const pollOptions = { timeoutMs: WAKE_TIMEOUT_MS, intervalMs: PROBE_INTERVAL_MS, signal };
  const unicastDeadlineMs = performance.now() + UNICAST_TIMEOUT_MS;
  if (await pollUntil(() => attemptWake(unicastDeadlineMs), pollOptions)) return;
  const details = `boxId=${boxId} timeoutMs=${WAKE_TIMEOUT_MS}`;
  throw new WakeError('timed_out', `Box did not respond: ${details}`);
}

/** A response from a box that is still shutting down must not count as awake. */
async function waitForShutdown(
  runtime: CoreRuntime,
  boxId: string,
  signal: AbortSignal,
): Promise<void> {
  const shutdown = runtime.telemetryStore.getState().liveStates[boxId]?.shutdown;
  const timeoutMs = getRemainingShutdownMs(shutdown, runtime.platform.getTimeMs());
  if (timeoutMs === 0) return;
  const isDown = async () => !(await probeBox(runtime, boxId));
  await pollUntil(isDown, { timeoutMs, intervalMs: PROBE_INTERVAL_MS, signal });
}
