import { createCallDeduplicator } from '@armrest/shared';
import { turnOnCecTv } from './cec/turnOnCecTv';
import type { TvClient, TvClientOptions, TvCommandResult, TvState } from './tv.types';
import { turnOnTv } from './turnOnTv';
import { TvConnection } from './tvConnection';
import { createUnsupportedError } from './tvError';
import { runPairing } from './tvPairing';
import { TV_PROTOCOLS } from './tvProtocols';

const AUDIO_REPORT_TIMEOUT_MS = 1000;
const POWER_OFF_REPORT_TIMEOUT_MS = 3000;
const INPUT_REPORT_TIMEOUT_MS = 5000;

/** Opens no socket until `connect`, `pairTv` or `setPower(true)` is called. */
export function createTvClient(options: TvClientOptions): TvClient {
  const { platform, getAdapterBox, sendWakePackets, onEndpointChange } = options;
  let { endpoint } = options;
  // A toggle that is sent twice undoes itself.
  const startOrJoinToggle = createCallDeduplicator<string, TvCommandResult>();

  const protocol = TV_PROTOCOLS[endpoint.kind];
  const connection = new TvConnection({
    canRetryUnpaired: protocol.canRetryUnpaired,
    async openSession(signal, listener) {
      const context = { platform, getAdapterBox, endpoint, signal };
      const session = await protocol.openSession(context, listener);
      const previousJson = JSON.stringify(endpoint);
      endpoint = { ...endpoint, ...session.endpointChanges };
      if (JSON.stringify(endpoint) !== previousJson) onEndpointChange?.(session.endpointChanges);
      return session;
    },
  });

  async function waitForReport(
    isExpected: (state: TvState) => boolean,
    timeoutMs: number,
  ): Promise<TvCommandResult> {
    const isSettled = (state: TvState) => isExpected(state) || state.connection !== 'connected';
    return isExpected(await connection.waitForState(isSettled, timeoutMs)) ? 'confirmed' : 'sent';
  }

  return {
    features: protocol.features,
    getState: connection.getState,
    subscribe: connection.subscribe,
    connect: () => connection.connect(),
    close: () => connection.close(),

    async pairTv(pairingOptions) {
      const changes = await runPairing(platform, endpoint, pairingOptions);
      endpoint = { ...endpoint, ...changes };
      if (connection.getState().connection !== 'closed') {
        connection.close();
        await connection.connect();
      }
      return endpoint;
    },

    setPower: (isOn, signal) =>
      startOrJoinToggle(`power=${String(isOn)}`, async () => {
        if (isOn) {
          const turnOn = endpoint.kind === 'cec' ? turnOnCecTv : turnOnTv;
          await turnOn(connection, { ...options, endpoint, signal });
          return 'confirmed';
        }
        await connection.getSession().setPower(false);
        return waitForReport(({ power }) => power === 'off', POWER_OFF_REPORT_TIMEOUT_MS);
      }),

    async stepVolume(direction) {
      const previousVolume = connection.getState().volume;
      await connection.getSession().stepVolume(direction);
      if (previousVolume === null) return 'sent';
      const expectedSign = direction === 'up' ? 1 : -1;
      return waitForReport(
        ({ volume }) => volume !== null && Math.sign(volume - previousVolume) === expectedSign,
        AUDIO_REPORT_TIMEOUT_MS,
      );
    },

    setMute: (isMuted) =>
      startOrJoinToggle(`mute=${String(isMuted)}`, async () => {
        await connection.getSession().setMute(isMuted);
        if (connection.getState().isMuted === null) return 'sent';
        return waitForReport((state) => state.isMuted === isMuted, AUDIO_REPORT_TIMEOUT_MS);
      }),

    async setInput(inputId) {
      const session = connection.getSession();
      if (!session.setInput) throw createUnsupportedError('setInput');
      await session.setInput(inputId);
      if (!connection.getState().isInputKnown) return 'sent';
      return waitForReport((state) => state.currentInputId === inputId, INPUT_REPORT_TIMEOUT_MS);
    },

    async pressKey(key) {
      await connection.getSession().pressKey(key);
    },

    async launchApp(appId) {
      const session = connection.getSession();
      if (!session.launchApp) throw createUnsupportedError('launchApp');
      await session.launchApp(appId);
    },

    async sendText(text) {
      const session = connection.getSession();
      if (!session.sendText) throw createUnsupportedError('sendText');
      await session.sendText(text);
    },
  };
}
