import { createCallDeduplicator } from '@armrest/shared';
import { raceWithAbort } from './cancellation';
import { turnOnCecTv } from './cec/turnOnCecTv';
import { learnWakeAddress } from './discovery/learnWakeAddress';
import { createMovedTvSearch } from './discovery/movedTvSearch';
import type {
  TvClient,
  TvClientOptions,
  TvCommandResult,
  TvEndpointChanges,
  TvKey,
  TvState,
} from './tv.types';
import { TvConnection } from './tvConnection';
import { createUnsupportedError, KeyRevokedError } from './tvError';
import { runPairing } from './tvPairing';
import { turnOffTv, turnOnTv } from './tvPower';
import { TV_PROTOCOLS } from './tvProtocols';

const AUDIO_REPORT_TIMEOUT_MS = 1000;
const INPUT_REPORT_TIMEOUT_MS = 5000;
// A held key repeats faster than HDMI-CEC or a stalled TV takes it, and must not act after release.
const MAX_PENDING_REPEAT_COUNT = 3;
const REPEATING_KEYS: TvKey[] = ['up', 'down', 'left', 'right'];
/** In these states the TV can have moved to another IP address. */
const SEARCH_STATES: TvState['connection'][] = [
  'unreachable',
  'other_device',
  'certificate_changed',
  'unverified',
];

/** Opens no socket until `connect`, `pairTv` or `setPower(true)` is called. */
export function createTvClient(options: TvClientOptions): TvClient {
  const { platform, getAdapterBox, onEndpointChange } = options;
  let { endpoint } = options;
  const pendingKeyNames: string[] = [];
  // A toggle that is sent twice undoes itself.
  const startOrJoinToggle = createCallDeduplicator<string, TvCommandResult>();

  const protocol = TV_PROTOCOLS[endpoint.kind];
  const connection = new TvConnection(async (signal, listener) => {
    if (endpoint.isKeyRevoked) throw new KeyRevokedError(endpoint.ip);
    const context = { platform, getAdapterBox, endpoint, signal };
    const session = await protocol.openSession(context, listener);
    updateEndpoint(session.endpointChanges);
    learnWakeAddress({ ...context, endpoint }, (macAddress) =>
      updateEndpoint({ macAddresses: [macAddress] }),
    );
    return session;
  });

  const setSearchActive = createMovedTvSearch({
    platform,
    probeTv: (candidate, signal) => protocol.probeTv({ platform, endpoint: candidate, signal }),
    getEndpoint: () => endpoint,
    onFound(ip) {
      updateEndpoint({ ip });
      connection.reconnect();
    },
  });

  connection.subscribe((state) => {
    if (state.accessError instanceof KeyRevokedError) updateEndpoint({ isKeyRevoked: true });
    setSearchActive(SEARCH_STATES.includes(state.connection));
  });

  function updateEndpoint(changes: TvEndpointChanges): void {
    const previousJson = JSON.stringify(endpoint);
    endpoint = { ...endpoint, ...changes };
    if (JSON.stringify(endpoint) !== previousJson) onEndpointChange?.(changes);
  }

  async function sendRepeatingKey(keyName: string, sendKey: () => Promise<unknown>): Promise<void> {
    const pendingCount = pendingKeyNames.filter((name) => name === keyName).length;
    if (pendingCount >= MAX_PENDING_REPEAT_COUNT) return;
    pendingKeyNames.push(keyName);
    try {
      await sendKey();
    } finally {
      pendingKeyNames.splice(pendingKeyNames.indexOf(keyName), 1);
    }
  }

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
      return endpoint;
    },

    setPower: (isOn, signal) =>
      startOrJoinToggle(`power=${String(isOn)}`, async () => {
        if (!isOn) return raceWithAbort(turnOffTv(connection), signal, 'turnOffTv');
        const turnOn = endpoint.kind === 'cec' ? turnOnCecTv : turnOnTv;
        await turnOn(connection, { ...options, endpoint, signal });
        return 'confirmed';
      }),

    async stepVolume(direction) {
      const previousVolume = connection.getState().volume;
      await sendRepeatingKey(`volume=${direction}`, () =>
        connection.getSession().stepVolume(direction),
      );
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
      const sendKey = () => connection.getSession().pressKey(key);
      await (REPEATING_KEYS.includes(key) ? sendRepeatingKey(key, sendKey) : sendKey());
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
