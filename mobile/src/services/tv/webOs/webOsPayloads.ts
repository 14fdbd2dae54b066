import * as z from 'zod';
import type { TvApp, TvInput, TvReadings } from '../tv.types';
import { assignedMacAddressSchema } from '../tvAddresses';
import { normalizeDeviceId } from '../tvIdentity';

const EXTERNAL_SCENARIO_PATTERN = /^mastervolume_(ext_speaker_(arc|optical)|lineout)$/;
const INTERNAL_OUTPUT_PATTERN = /^(tv_speaker|tv_external_speaker|(tv_speaker_)?headphone)$/;

/** In `standby` the TV accepts a power command. In `off` only Wake-on-LAN turns it on. */
export type WebOsPowerState = 'on' | 'screen_off' | 'standby' | 'in_transition' | 'off';

/** The latest values of the subscriptions. A field is absent until the TV reports it. */
export interface WebOsStatus {
  powerState?: WebOsPowerState;
  volume?: number | null;
  isMuted?: boolean;
  inputs?: TvInput[];
  inputIdsByAppId?: Map<string | undefined, string>;
  foregroundAppId?: string;
}

const powerSchema = z.object({ state: z.string(), processing: z.string().catch('') });

const volumeStatusSchema = z.object({
  volume: z.number(),
  muteStatus: z.boolean(),
  soundOutput: z.string(),
  volumeSyncable: z.boolean(),
});

const volumeSchema = z.object({
  volumeStatus: volumeStatusSchema.partial().optional(),
  // The fields of older firmware.
  volume: z.number().optional(),
  muted: z.boolean().optional(),
  scenario: z.string().optional(),
});

const muteSchema = z.object({ mute: z.boolean() });

const helloSchema = z.object({ deviceUUID: z.string().min(1).transform(normalizeDeviceId) });

const textFieldSchema = z.object({ currentWidget: z.object({ focus: z.boolean() }) });

const inputListSchema = z.object({
  devices: z.array(
    z.object({ id: z.string(), label: z.string().trim().catch(''), appId: z.string().optional() }),
  ),
});

const foregroundAppSchema = z.object({ appId: z.string() });

const appListSchema = z.object({
  launchPoints: z.array(z.object({ id: z.string(), title: z.string().trim().catch('') })),
});

const interfaceSchema = z.object({ macAddress: assignedMacAddressSchema }).nullable().catch(null);
const networkInfoSchema = z.object({ wiredInfo: interfaceSchema, wifiInfo: interfaceSchema });

const pointerSocketSchema = z.object({ socketPath: z.string() });

export function parsePowerPayload(payload: unknown): WebOsStatus {
  const power = powerSchema.safeParse(payload).data;
  switch (power?.state) {
    case 'Active':
    case 'Screen Saver': {
      const isShuttingDown = /Power Off|Active Standby|Suspend/.test(power.processing);
      return { powerState: isShuttingDown ? 'in_transition' : 'on' };
    }
    case 'Screen Off':
      return { powerState: 'screen_off' };
    case 'Active Standby':
      return { powerState: power.processing ? 'in_transition' : 'standby' };
    case 'Suspend':
    case 'Power Off':
      return { powerState: 'off' };
    default:
      return {};
  }
}

/** A soundbar or receiver keeps its own level, and the TV then reports a number that is not it. */
function hasExternalLevel({ volumeStatus, scenario = '' }: z.infer<typeof volumeSchema>): boolean {
  if (!volumeStatus) return EXTERNAL_SCENARIO_PATTERN.test(scenario);
  // Some firmware also clears `volumeSyncable` for the outputs whose level the TV itself sets.
  return (
    volumeStatus.volumeSyncable === false &&
    !INTERNAL_OUTPUT_PATTERN.test(volumeStatus.soundOutput ?? '')
  );
}

export function parseVolumePayload(payload: unknown): WebOsStatus {
  const audio = volumeSchema.safeParse(payload).data ?? {};
  const volume = audio.volumeStatus?.volume ?? audio.volume;
  const isMuted = audio.volumeStatus?.muteStatus ?? audio.muted;
  const status: WebOsStatus = {};
  if (volume !== undefined) status.volume = volume < 0 || hasExternalLevel(audio) ? null : volume;
  if (isMuted !== undefined) status.isMuted = isMuted;
  return status;
}

/** Ignores the payload's level, which comes without the fields that mark a soundbar. */
export function parseMutePayload(payload: unknown): WebOsStatus {
  const audio = muteSchema.safeParse(payload).data;
  return audio ? { isMuted: audio.mute } : {};
}

export function parseDeviceId(helloPayload: unknown): string | null {
  return helloSchema.safeParse(helloPayload).data?.deviceUUID ?? null;
}

export function parseTextFocus(payload: unknown): boolean | undefined {
  return textFieldSchema.safeParse(payload).data?.currentWidget.focus;
}

export function parseInputListPayload(payload: unknown): WebOsStatus {
  const devices = inputListSchema.safeParse(payload).data?.devices;
  if (!devices) return {};
  return {
    inputs: devices.map(({ id, label }) => ({ id, label: label || id })),
    inputIdsByAppId: new Map(devices.map(({ id, appId }) => [appId, id])),
  };
}

export function parseForegroundAppPayload(payload: unknown): WebOsStatus {
  const foregroundApp = foregroundAppSchema.safeParse(payload).data;
  return foregroundApp ? { foregroundAppId: foregroundApp.appId } : {};
}

export function parseAppList(payload: unknown): TvApp[] {
  const launchPoints = appListSchema.safeParse(payload).data?.launchPoints ?? [];
  // A bookmark is a further launch point with its app's `id`.
  return launchPoints
    .filter(({ id }, index) => launchPoints.findIndex((other) => other.id === id) === index)
    .map(({ id, title }) => ({ id, name: title || id }));
}

export function parseMacAddresses(payload: unknown): string[] {
  const networkInfo = networkInfoSchema.safeParse(payload).data;
  return [networkInfo?.wiredInfo, networkInfo?.wifiInfo].flatMap(
    (networkInterface) => networkInterface?.macAddress ?? [],
  );
}

/** Returns only the path, so that a reply cannot direct the phone to another host. */
export function parsePointerSocketPath(payload: unknown): string | null {
  const url = pointerSocketSchema.safeParse(payload).data?.socketPath;
  return url?.match(/^wss?:\/\/[^/]+(\/[!-~]*)$/)?.[1] ?? null;
}

/** Firmware without the power service reports an empty foreground app while it is off. */
export function derivePowerState(status: WebOsStatus): WebOsPowerState | undefined {
  if (status.powerState || status.foregroundAppId === undefined) return status.powerState;
  return status.foregroundAppId === '' ? 'off' : 'on';
}

export function deriveReadings(status: WebOsStatus): Omit<TvReadings, 'apps'> {
  const { volume = null, isMuted = null, inputs = [], inputIdsByAppId, foregroundAppId } = status;
  const powerState = derivePowerState(status);
  const isScreenOff = powerState === 'screen_off';
  const reportedPower = powerState === 'on' || isScreenOff ? 'on' : 'off';
  const isInputKnown = inputIdsByAppId !== undefined && Boolean(foregroundAppId);
  return {
    power: powerState ? reportedPower : 'unknown',
    isScreenOff,
    volume,
    isMuted,
    inputs,
    currentInputId: isInputKnown ? (inputIdsByAppId.get(foregroundAppId) ?? null) : null,
    isInputKnown,
  };
}
