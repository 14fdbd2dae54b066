import type { WakeDelivery } from '../network/wakeOnLan';
import { createCancelledError, raceWithAbort } from './cancellation';
import type { TvClientOptions, TvState } from './tv.types';
import type { TvConnection } from './tvConnection';
import { TvError } from './tvError';
import { POWER_ON_TIMEOUT_MS } from './tvTimeouts';

const ATTEMPT_INTERVAL_MS = 1000;

interface TurnOnOptions extends Pick<TvClientOptions, 'endpoint' | 'sendWakePackets'> {
  signal: AbortSignal | undefined;
}

function isOn(state: TvState): boolean {
  return state.power === 'on';
}

function assertCanTurnOn({ connection }: TvState, { endpoint }: TurnOnOptions): void {
  if (connection === 'closed') throw createCancelledError();
  if (connection === 'pairing_required') {
    throw new TvError('pairing_required', `TV does not accept this phone: ip=${endpoint.ip}`);
  }
  if (connection === 'unreachable' && endpoint.macAddresses.length === 0) {
    throw new TvError('wake_unavailable', `TV has no known MAC address: ip=${endpoint.ip}`);
  }
}

/** Resolves when the TV reports on. Uses the power command where it applies, else Wake-on-LAN. */
export async function turnOnTv(connection: TvConnection, options: TurnOnOptions): Promise<void> {
  if (options.signal?.aborted) throw createCancelledError();
  const { ip, macAddresses } = options.endpoint;
  const deadlineMs = performance.now() + POWER_ON_TIMEOUT_MS;
  // The power command is a toggle on both kinds of TV, so a second one would undo the first.
  let hasSentCommand = false;
  const deliveries = new Set<WakeDelivery>();
  // A booting TV drops connections and a wake route can be missing, so errors do not end the wait.
  let lastError: unknown;
  const recordError = (error: unknown) => {
    lastError = error;
    return false;
  };

  while (!isOn(connection.getState())) {
    if (performance.now() >= deadlineMs) {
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
    if (isConnected && !hasSentCommand) {
      hasSentCommand = await connection.getSession().setPower(true).catch(recordError);
    }
    if (macAddresses.length > 0 && !(isConnected && hasSentCommand)) {
      options
        .sendWakePackets({ macAddresses, targetIp: ip })
        .then((delivery) => deliveries.add(delivery), recordError);
    }
    if (!isConnected) void connection.connect();
    await raceWithAbort(connection.waitForState(isOn, ATTEMPT_INTERVAL_MS), options.signal);
    assertCanTurnOn(connection.getState(), options);
  }
}
