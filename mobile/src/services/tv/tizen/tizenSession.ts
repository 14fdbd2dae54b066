import { pollUntil } from '@armrest/shared';
import { watchAbort } from '../cancellation';
import { readClientKey, verifyDeviceId } from '../tvIdentity';
import { TV_KEY_CODES } from '../tvKeyCodes';
import type { TvContext, TvSession, TvSessionListener } from '../tvProtocol.types';
import { createArtModeReader } from './artMode';
import { fetchDeviceInfo, type TizenDeviceInfo } from './tizenDeviceInfo';
import { TizenRemote } from './tizenRemote';

const POWER_POLL_INTERVAL_MS = 2000;
const WAKE_POLL_OPTIONS = { timeoutMs: 2000, intervalMs: 250 };
/** A shorter press only switches a Frame to art mode. */
const FRAME_POWER_HOLD_MS = 3000;
/** A model without `PowerState` keeps responding for a while after it has turned off. */
const SHUTDOWN_DURATION_MS = 60_000;

/** The TV pushes no state, so the session polls its device info, which is also the heartbeat. */
export async function openTizenSession(
  context: TvContext,
  listener: TvSessionListener,
): Promise<TvSession> {
  const { endpoint, signal } = context;
  const remote = new TizenRemote(context, listener, await readClientKey(context));
  const readArtMode = createArtModeReader(context);
  let shutdownEndMs = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  /** Reports the power state. A Frame that shows art counts as off. */
  async function refreshStatus(): Promise<TizenDeviceInfo & { isOn: boolean }> {
    const deviceInfo = await fetchDeviceInfo(context);
    verifyDeviceId(endpoint, deviceInfo.deviceId);
    const isAwake = deviceInfo.isOn ?? performance.now() >= shutdownEndMs;
    // Opening a WebSocket wakes some models, so none is opened in standby.
    if (isAwake) await remote.ensureSocket();
    const isOn = isAwake && !(deviceInfo.isFrame && (await readArtMode(remote.token)));
    listener.onReadings({ power: isOn ? 'on' : 'off' });
    return { ...deviceInfo, isOn };
  }

  function schedulePoll(): void {
    if (signal.aborted) return;
    pollTimer = setTimeout(
      () => void refreshStatus().then(schedulePoll, listener.onClose),
      POWER_POLL_INTERVAL_MS,
    );
  }

  async function turnOn(): Promise<void> {
    await remote.ensureSocket();
    // That socket or an earlier magic packet can have woken the TV, and the key would undo it.
    const hasWoken = await pollUntil(async () => (await refreshStatus()).isOn, {
      ...WAKE_POLL_OPTIONS,
      signal,
    });
    if (!hasWoken) await remote.sendKey('KEY_POWER');
    shutdownEndMs = 0;
  }

  async function turnOff({ isFrame }: TizenDeviceInfo): Promise<void> {
    if (isFrame) await remote.holdKey('KEY_POWER', FRAME_POWER_HOLD_MS);
    else await remote.sendKey('KEY_POWER');
    shutdownEndMs = performance.now() + SHUTDOWN_DURATION_MS;
  }

  const { macAddress } = await refreshStatus();
  schedulePoll();
  watchAbort(signal, () => clearTimeout(pollTimer));

  return {
    endpointChanges: macAddress ? { macAddresses: [macAddress] } : {},
    async setPower(isOn) {
      // The power key is a toggle, and the last poll can be outdated.
      const status = await refreshStatus();
      if (status.isOn === isOn) return false;
      await (isOn ? turnOn() : turnOff(status));
      return true;
    },
    stepVolume: (direction) => remote.sendKey(direction === 'up' ? 'KEY_VOLUP' : 'KEY_VOLDOWN'),
    // The TV reports no mute state, so each call toggles it.
    setMute: () => remote.sendKey('KEY_MUTE'),
    pressKey: (key) => remote.sendKey(TV_KEY_CODES[key].tizen),
    launchApp: (appId) => remote.launchApp(appId),
    sendText: (text) => remote.sendText(text),
  };
}
