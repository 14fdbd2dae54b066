import type { WakeDelivery } from '../network/wakeOnLan';
import { createCancelledError, raceWithAbort } from './cancellation';
import type { TvClientOptions, TvCommandResult, TvState } from './tv.types';
import type { TvConnection } from './tvConnection';
import { TvError } from './tvError';
import { needsUserAction } from './tvStatus';
import { POWER_OFF_TIMEOUT_MS, POWER_ON_TIMEOUT_MS } from './tvTimeouts';

const ATTEMPT_INTERVAL_MS = 1000;
/** Without a MAC address, this is the time to find a TV that responds at a new IP address. */
const NO_WAKE_TIMEOUT_MS = 5000;

interface TurnOnOptions extends Pick<TvClientOptions, 'endpoint' | 'sendWakePackets'> {
  signal: AbortSignal | undefined;
}

function isOn(state: TvState): boolean {
  return state.power === 'on' && !state.isScreenOff;
}

function assertCanTurnOn(state: TvState, { endpoint }: TurnOnOptions, elapsedMs: number): void {
  const { connection, accessError } = state;
  if (connection === 'closed') throw createCancelledError('turnOnTv');
  if (accessError && needsUserAction(state)) throw accessError;
  if (
    connection !== 'connected' &&
    endpoint.macAddresses.length === 0 &&
    elapsedMs >= NO_WAKE_TIMEOUT_MS
  ) {
    throw (
      accessError ??
      new TvError('wake_unavailable', `TV has no known MAC address: ip=${endpoint.ip}`)
    );
  }
}

/** Resolves when the TV reports on. Uses the power command where it applies, else Wake-on-LAN. */
export async function turnOnTv(connection: TvConnection, options: TurnOnOptions): Promise<void> {
  if (options.signal?.aborted) throw createCancelledError('turnOnTv');
  const { ip, macAddresses } = options.endpoint;
  const startedAtMs = performance.now();
  // The power command is a toggle on every network TV, so a second one would undo the first.
  let hasSentCommand = false;
  const deliveries = new Set<WakeDelivery>();
  // A booting TV drops connections and a wake route can be missing, so errors do not end the wait.
  let lastError: unknown;
  const recordError = (error: unknown) => {
    lastError = error;
    return false;
  };

  while (!isOn(connection.getState())) {
    if (performance.now() - startedAtMs >= POWER_ON_TIMEOUT_MS) {
      const { accessError } = connection.getState();
      if (accessError) throw accessError;
      const message = `TV did not turn on: ip=${ip} timeoutMs=${POWER_ON_TIMEOUT_MS}`;
      const isUnicastOnly =
        !hasSentCommand && deliveries.has('unicast') && !deliveries.has('broadcast');
      throw new TvError(
        isUnicastOnly ? 'broadcast_refused' : 'power_on_failed',
        message,
        lastError,
      );
    }
    const isConnected = connection.getState().connection === 'connected';
    const shouldSendCommand = isConnected && !hasSentCommand;
    if (shouldSendCommand) {
      hasSentCommand = await connection.getSession().setPower(true).catch(recordError);
    }
    // Wake-on-LAN also follows a command that had no effect, since some TVs ignore it in standby.
    if (macAddresses.length > 0 && !(shouldSendCommand && hasSentCommand)) {
      options
        .sendWakePackets({ macAddresses, targetIp: ip })
        .then((delivery) => deliveries.add(delivery), recordError);
    }
    if (!isConnected) void connection.connect();
    await raceWithAbort(
      connection.waitForState(isOn, ATTEMPT_INTERVAL_MS),
      options.signal,
      'turnOnTv',
    );
    assertCanTurnOn(connection.getState(), options, performance.now() - startedAtMs);
  }
}

/** Resolves to `sent` when the connection ends before the TV has reported off. */
export async function turnOffTv(connection: TvConnection): Promise<TvCommandResult> {
  await connection.getSession().setPower(false);
  const { power } = await connection.waitForState(
    (state) => state.power !== 'on',
    POWER_OFF_TIMEOUT_MS,
  );
  if (power === 'on') {
    throw new TvError('power_off_failed', `TV did not turn off: timeoutMs=${POWER_OFF_TIMEOUT_MS}`);
  }
  return power === 'off' ? 'confirmed' : 'sent';
}
