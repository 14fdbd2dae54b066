import type { HonoRequest } from 'hono';
import type { DeviceRegistry } from '../pairing/deviceRegistry';
import type { PairedDevice } from '../pairing/pairing.types';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function findRequestingDevice(
  devices: DeviceRegistry,
  request: HonoRequest,
): PairedDevice | undefined {
  const token = BEARER_PATTERN.exec(request.header('Authorization') ?? '')?.[1];
  return token === undefined ? undefined : devices.findDevice(token);
}
