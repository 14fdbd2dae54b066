import { createHash, randomBytes } from 'node:crypto';
import type { AgentContext } from '../agentContext';
import { logEvent } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { PairedDevice, RevokedDevice } from '../state/pairedDevice';
import type { StateStore } from '../state/stateStore';

const TOKEN_BYTES = 32;
const DEVICE_ID_BYTES = 4;

/** The paired phones. Each has its own token, of which only the hash is kept. */
export class DeviceRegistry {
  constructor(
    private readonly context: AgentContext,
    private readonly store: StateStore,
  ) {}

  listDevices(): PairedDevice[] {
    return this.store.state.devices.map(omitTokenHash);
  }

  findDevice(token: string): PairedDevice | undefined {
    // Comparing hashes leaks nothing about a token through timing.
    const tokenHash = hashToken(token);
    const device = this.store.state.devices.find((candidate) => candidate.tokenHash === tokenHash);
    return device && omitTokenHash(device);
  }

  addDevice(deviceName: string): { device: PairedDevice; token: string } {
    const { host } = this.context;
    const token = randomBytes(TOKEN_BYTES).toString('hex');
    const device = {
      id: randomBytes(DEVICE_ID_BYTES).toString('hex'),
      // The CLI prints the name, and a terminal would execute control characters.
      name: deviceName.replace(/\p{Cc}/gu, ' '),
      pairedAt: new Date(host.getTimeMs()).toISOString(),
    };
    this.store.commitChanges({
      devices: [...this.store.state.devices, { ...device, tokenHash: hashToken(token) }],
    });
    logEvent(host, 'Paired device', { deviceId: device.id, deviceName: device.name });
    return { device, token };
  }

  /** Takes effect at once, also when the state file cannot be written. */
  revokeDevice(deviceId: string): RevokedDevice {
    const { devices } = this.store.state;
    const device = devices.find(({ id }) => id === deviceId);
    if (!device) throw new ApiError('not_found', `No paired phone has this id: id=${deviceId}`);

    this.store.applyChanges({ devices: devices.filter((candidate) => candidate !== device) });
    logEvent(this.context.host, 'Revoked device', { deviceId, deviceName: device.name });
    this.context.events.emit('deviceRevoked', deviceId);
    return { ...omitTokenHash(device), isSaved: !this.store.hasUnsavedChanges };
  }
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function omitTokenHash({ id, name, pairedAt }: PairedDevice): PairedDevice {
  return { id, name, pairedAt };
}
