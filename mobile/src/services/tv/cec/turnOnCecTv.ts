import { pollUntil } from '@armrest/shared';
import { setCecPower } from '../../agent/api/cec.api';
import { createCancelledError, raceWithAbort } from '../cancellation';
import type { TvConnection } from '../tvConnection';
import { TvError } from '../tvError';
import { POWER_ON_TIMEOUT_MS } from '../tvTimeouts';
import { callAdapterBox, type AdapterBoxOptions } from './cecSession';

const ATTEMPT_INTERVAL_MS = 3000;

/** Wakes the box, which alone can reach the TV, and resolves when the TV reports on. */
export async function turnOnCecTv(
  connection: TvConnection,
  options: AdapterBoxOptions & { signal: AbortSignal | undefined },
): Promise<void> {
  const { signal = new AbortController().signal } = options;
  // A dock's adapter reappears some seconds after a resume, so an error does not end the wait.
  let lastError: unknown;

  /** Image View On is not a toggle, so it can be repeated. */
  async function attemptPowerOn(): Promise<boolean> {
    lastError = await callAdapterBox(options, ({ client }) => setCecPower(client, true)).then(
      () => undefined,
      (error: unknown) => error,
    );
    if (signal.aborted) return false;
    void connection.connect();
    const state = await connection.waitForState(({ power }) => power === 'on', ATTEMPT_INTERVAL_MS);
    if (state.connection === 'closed') throw createCancelledError('turnOnCecTv');
    return state.power === 'on';
  }

  const waking = callAdapterBox(options, ({ wakeBox }) => wakeBox(signal));
  await raceWithAbort(waking, signal, 'wakeBox');
  const polling = pollUntil(attemptPowerOn, { timeoutMs: POWER_ON_TIMEOUT_MS, signal });
  if (await raceWithAbort(polling, signal, 'turnOnCecTv')) return;
  if (lastError instanceof TvError) throw lastError;
  throw new TvError('power_on_failed', `TV did not turn on: timeoutMs=${POWER_ON_TIMEOUT_MS}`);
}
