import type { CecKey } from '@armrest/shared';
import { t } from 'i18next';
import type { AgentClient } from '../../agent/agentClient.types';
import { hasErrorCode } from '../../agent/agentError';
import {
  announceCecActiveSource,
  fetchCecPower,
  pressCecKey,
  setCecPower,
} from '../../agent/api/cec.api';
import { watchAbort } from '../cancellation';
import type { TvAdapterBox, TvClientOptions, TvReadings } from '../tv.types';
import { createUnsupportedError, TvError } from '../tvError';
import type { TvContext, TvSession, TvSessionListener } from '../tvProtocol.types';

const POWER_POLL_INTERVAL_MS = 2000;

/** A source can select only its own input. */
export const CEC_INPUT_ID = 'HDMI';

export type AdapterBoxOptions = Pick<TvClientOptions, 'endpoint' | 'getAdapterBox'>;

/** Rejects with a `TvError` whose cause is the box's own error. */
export async function callAdapterBox<T>(
  { endpoint: { adapterBoxId }, getAdapterBox }: AdapterBoxOptions,
  startCall: (adapterBox: TvAdapterBox) => Promise<T>,
): Promise<T> {
  const details = `adapterBoxId=${String(adapterBoxId)}`;
  if (adapterBoxId === null || !getAdapterBox) throw new Error(`TV has no adapter box: ${details}`);
  try {
    return await startCall(getAdapterBox(adapterBoxId));
  } catch (error) {
    const errorCode = hasErrorCode(error, 'cancelled') ? 'cancelled' : 'unreachable';
    throw new TvError(errorCode, `Adapter box failed: ${details} cause=${String(error)}`, error);
  }
}

export async function readCecTvPower(context: TvContext): Promise<TvReadings['power']> {
  const power = await callAdapterBox(context, ({ client }) => fetchCecPower(client));
  if (power === 'unreachable') throw createUndeliveredError(context);
  return power;
}

function createUndeliveredError({ endpoint }: TvContext): TvError {
  const details = `adapterBoxId=${String(endpoint.adapterBoxId)}`;
  return new TvError('unreachable', `TV did not acknowledge an HDMI-CEC message: ${details}`);
}

/** A TV reports no change by itself, so the session polls until a read fails. */
function schedulePowerPoll(context: TvContext, listener: TvSessionListener): void {
  const timer = setTimeout(() => {
    stopWatching();
    readCecTvPower(context).then((power) => {
      listener.onReadings({ power });
      schedulePowerPoll(context, listener);
    }, listener.onClose);
  }, POWER_POLL_INTERVAL_MS);
  const stopWatching = watchAbort(context.signal, () => clearTimeout(timer));
}

export async function openCecSession(
  context: TvContext,
  listener: TvSessionListener,
): Promise<TvSession> {
  async function sendCommand(sendRequest: (client: AgentClient) => Promise<boolean>) {
    const isDelivered = await callAdapterBox(context, ({ client }) => sendRequest(client));
    if (!isDelivered) throw createUndeliveredError(context);
  }
  const sendKey = (key: CecKey) => sendCommand((client) => pressCecKey(client, key));

  const inputs = [{ id: CEC_INPUT_ID, label: t('tv.cec.input') }];
  listener.onReadings({ power: await readCecTvPower(context), inputs });
  schedulePowerPoll(context, listener);

  return {
    endpointChanges: {},
    async setPower(isOn) {
      await sendCommand((client) => setCecPower(client, isOn));
      // The caller waits for the new state, which the next poll would report up to 2 s later.
      readCecTvPower(context).then((power) => listener.onReadings({ power }), listener.onClose);
      return true;
    },
    stepVolume: (direction) => sendKey(direction === 'up' ? 'volumeUp' : 'volumeDown'),
    setMute: () => sendKey('mute'),
    async pressKey(key) {
      if (key === 'source') throw createUnsupportedError(`pressKey(${key})`);
      await sendKey(key);
    },
    // The standard's One Touch Play. Without its first message, a TV can stay in its own app.
    async setInput() {
      await sendCommand((client) => setCecPower(client, true));
      await sendCommand(announceCecActiveSource);
    },
  };
}
