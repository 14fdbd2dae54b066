import * as z from 'zod';
import { parseJsonText } from '../../network/jsonText';
import { assignedMacAddressSchema } from '../tvAddresses';
import { TvError } from '../tvError';
import { normalizeDeviceId } from '../tvIdentity';
import type { TvContext } from '../tvProtocol.types';
import { fetchTvDocument } from '../tvSockets';

export const PLAINTEXT_PORT = 8001;

const flagSchema = z.stringbool().catch(false);

const deviceInfoSchema = z.object({
  device: z.object({
    udn: z.string().min(1).transform(normalizeDeviceId),
    model: z.string().catch(''),
    wifiMac: assignedMacAddressSchema.nullable().catch(null),
    TokenAuthSupport: flagSchema,
    FrameTVSupport: flagSchema,
    PowerState: z.string().optional(),
  }),
});

export interface TizenDeviceInfo {
  deviceId: string;
  /** Starts with the model year, such as `22_PONTUSM_QTV`. */
  model: string;
  macAddress: string | null;
  usesToken: boolean;
  isFrame: boolean;
  /** Null on older models, which stop responding some seconds after they turn off. */
  isOn: boolean | null;
}

/** Unlike a WebSocket, this request neither wakes the TV nor shows a prompt. */
export async function fetchDeviceInfo({ platform, endpoint }: TvContext): Promise<TizenDeviceInfo> {
  const location = { port: PLAINTEXT_PORT, path: '/api/v2/' };
  const text = await fetchTvDocument(platform.sockets, endpoint.ip, location);
  const device = deviceInfoSchema.safeParse(parseJsonText(text)).data?.device;
  if (!device)
    throw new TvError('unreachable', `Response has no Tizen device info: ip=${endpoint.ip}`);
  return {
    deviceId: device.udn,
    model: device.model,
    macAddress: device.wifiMac,
    usesToken: device.TokenAuthSupport,
    isFrame: device.FrameTVSupport,
    isOn: device.PowerState === undefined ? null : device.PowerState === 'on',
  };
}
