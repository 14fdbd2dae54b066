import type { PhoneAccess } from '@armrest/shared';
import { createAgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import { DeviceRegistry } from '../pairing/deviceRegistry';
import { loadStateStore } from '../state/stateStore';

/** Adds a phone to the state file of a stopped agent, without SPAKE2. Resolves to its token. */
export async function seedDevice(
  host: LinuxHost,
  deviceName: string,
  access: PhoneAccess,
): Promise<string> {
  const context = createAgentContext(host);
  const registry = new DeviceRegistry(context, await loadStateStore(host));
  const { token } = registry.addDevice(deviceName, access);
  context.events.emit('stopping');
  return token;
}
