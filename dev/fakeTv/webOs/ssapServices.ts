import { MAX_VOLUME, type FakePowerState, type FakeTv } from '../fakeTv';

/**
 * - `old` (before 2018): port 3000, the flat volume payload, and no power service.
 * - `transitional`: both ports.
 * - `new` (webOS 26): port 3001, and the signed test manifest is rejected.
 */
export type WebOsFirmware = 'old' | 'transitional' | 'new';

export const POINTER_SOCKET_PATH = '/resources/5f1c0de7/netinput.pointer.sock';

export type SsapService = (payload: Record<string, unknown>) => object;

type WebOsDevice = FakeTv & { hasSoundbar: boolean };

const LAUNCH_POINTS = [
  { id: 'com.webos.app.livetv', title: 'Live TV' },
  { id: 'netflix', title: 'Netflix' },
  { id: 'youtube.leanback.v4', title: 'YouTube' },
  { id: 'amazon', title: 'Prime Video' },
  { id: 'com.webos.app.browser', title: 'Web Browser' },
];

const INPUT_DEVICES = [1, 2, 3, 4].map((port) => ({
  id: `HDMI_${port}`,
  label: `HDMI ${port}`,
  appId: `com.webos.app.hdmi${port}`,
  connected: port === 2,
}));

const POWER_PAYLOADS: Record<FakePowerState, object> = {
  on: { state: 'Active' },
  screen_off: { state: 'Screen Off' },
  shutting_down: { state: 'Active', processing: 'Request Power Off' },
  standby: { state: 'Active Standby' },
  off: { state: 'Suspend' },
};

function getForegroundAppId(tv: FakeTv): string {
  const { power, inputId } = tv.getState();
  if (power !== 'on' && power !== 'screen_off') return '';
  return INPUT_DEVICES.find(({ id }) => id === inputId)?.appId ?? 'com.webos.app.home';
}

function buildVolumePayload(tv: WebOsDevice, firmware: WebOsFirmware): object {
  const { volume, isMuted } = tv.getState();
  if (firmware === 'old') {
    const scenario = tv.hasSoundbar ? 'mastervolume_ext_speaker_arc' : 'mastervolume_tv_speaker';
    return { volume, muted: isMuted, scenario };
  }
  return {
    volumeStatus: {
      volume,
      muteStatus: isMuted,
      maxVolume: MAX_VOLUME,
      soundOutput: tv.hasSoundbar ? 'external_arc' : 'tv_speaker',
      volumeSyncable: !tv.hasSoundbar,
    },
  };
}

function launchApp(tv: FakeTv, appId: unknown): object {
  const app = LAUNCH_POINTS.find(({ id }) => id === appId);
  if (!app) return { returnValue: false, errorCode: -101, errorText: 'not exist' };
  tv.launchApp(app.id);
  return {};
}

function switchInput(tv: FakeTv, inputId: unknown): object {
  const device = INPUT_DEVICES.find(({ id }) => id === inputId);
  if (!device) return { returnValue: false, errorCode: -1000, errorText: 'no such input' };
  tv.setState({ inputId: device.id });
  return {};
}

function createCommandService(runCommand: (payload: Record<string, unknown>) => void): SsapService {
  return (payload) => {
    runCommand(payload);
    return {};
  };
}

/** Keyed by URI. `socketOrigin` is the scheme, host and port that the client connected to. */
export function createSsapServices(
  tv: WebOsDevice,
  firmware: WebOsFirmware,
  socketOrigin: string,
): Map<string, SsapService> {
  const [wiredMacAddress, wifiMacAddress] = tv.macAddresses.map((mac) => mac.toUpperCase());
  const commonServices: Record<string, SsapService> = {
    'system/turnOff': createCommandService(() => tv.togglePower()),
    'audio/volumeUp': createCommandService(() => tv.stepVolume(tv.hasSoundbar ? 0 : 1)),
    'audio/volumeDown': createCommandService(() => tv.stepVolume(tv.hasSoundbar ? 0 : -1)),
    'audio/setMute': createCommandService(({ mute }) => tv.setState({ isMuted: mute === true })),
    'audio/getVolume': () => buildVolumePayload(tv, firmware),
    'audio/getStatus': () => ({ mute: tv.getState().isMuted, volume: tv.getState().volume }),
    'tv/getExternalInputList': () => ({ devices: INPUT_DEVICES }),
    'tv/switchInput': ({ inputId }) => switchInput(tv, inputId),
    'com.webos.applicationManager/getForegroundAppInfo': () => ({ appId: getForegroundAppId(tv) }),
    'com.webos.applicationManager/listLaunchPoints': () => ({ launchPoints: LAUNCH_POINTS }),
    'system.launcher/launch': ({ id }) => launchApp(tv, id),
    'com.webos.service.ime/registerRemoteKeyboard': () => ({
      currentWidget: { focus: tv.hasTextFocus },
    }),
    'com.webos.service.ime/insertText': createCommandService(({ text, replace }) =>
      tv.insertText(String(text), replace === true),
    ),
    'com.webos.service.ime/sendEnterKey': createCommandService(() => tv.submitText()),
    'com.webos.service.connectionmanager/getinfo': () => ({
      wiredInfo: { macAddress: wiredMacAddress },
      wifiInfo: { macAddress: wifiMacAddress },
      p2pInfo: { macAddress: '02:00:00:00:14:03' },
    }),
    'com.webos.service.networkinput/getPointerInputSocket': () => ({
      socketPath: socketOrigin + POINTER_SOCKET_PATH,
    }),
  };
  const powerServices: Record<string, SsapService> = {
    'com.webos.service.tvpower/power/getPowerState': () => POWER_PAYLOADS[tv.getState().power],
    'com.webos.service.tvpower/power/turnOnScreen': createCommandService(() => {
      if (tv.getState().power === 'screen_off') tv.setState({ power: 'on' });
    }),
  };
  const services = firmware === 'old' ? commonServices : { ...commonServices, ...powerServices };
  return new Map(Object.entries(services).map(([path, service]) => [`ssap://${path}`, service]));
}
