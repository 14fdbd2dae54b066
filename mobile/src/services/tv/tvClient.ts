import { createCallDeduplicator } from '@armrest/shared';
import type { TvClient, TvClientOptions, TvCommandResult, TvState } from './tv.types';
import { turnOnTv } from './turnOnTv';
import { TvConnection } from './tvConnection';
import { runPairing } from './tvPairing';
import { TV_PROTOCOLS } from './tvProtocols';

const AUDIO_REPORT_TIMEOUT_MS = 1000;
const POWER_OFF_REPORT_TIMEOUT_MS = 3000;
const INPUT_REPORT_TIMEOUT_MS = 5000;

/** Opens no socket until `connect`, `pairTv` or `setPower(true)` is called. */
export function createTvClient(options: TvClientOptions): TvClient {
  const { platform, sendWakePackets, onEndpointChange } = options;
  // A copy, so that the result of `pairTv` holds no stale field of a `Tv`, such as its name.
  const { kind, ip, clientKeyRef, macAddresses, requiresTls } = options.endpoint;
  let endpoint = { kind, ip, clientKeyRef, macAddresses, requiresTls };
  // A toggle that is sent twice undoes itself.
  const startOrJoinToggle = createCallDeduplicator<string, TvCommandResult>();

  const protocol = TV_PROTOCOLS[kind];
  const connection = new TvConnection({
    canRetryUnpaired: protocol.canRetryUnpaired,
    async openSession(signal, listener) {
      const session = await protocol.openSession({ platform, endpoint, signal }, listener);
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
          await turnOnTv(connection, { endpoint, sendWakePackets, signal });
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
        return waitForReport((state) => state.isMuted === isMuted, AUDIO_REPORT_TIMEOUT_MS);
      }),

    async setInput(inputId) {
      await connection.getSession().setInput(inputId);
      if (!connection.getState().isInputKnown) return 'sent';
      return waitForReport((state) => state.currentInputId === inputId, INPUT_REPORT_TIMEOUT_MS);
    },

    async pressKey(key) {
      await connection.getSession().pressKey(key);
    },
  };
}
