import { createHash, randomBytes } from 'node:crypto';
import type { PhoneAccess } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { logEvent } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { PairedDevice, RevokedDevice, StoredDevice } from '../state/pairedDevice';
import type { StateStore } from '../state/stateStore';
import { GuestList } from './guestList';

const TOKEN_BYTES = 32;
const DEVICE_ID_BYTES = 4;

/** The paired phones, guests included. Each has its own token, of which only the hash is kept. */
export class DeviceRegistry {
  private readonly guests: GuestList;

  constructor(
    private readonly context: AgentContext,
    private readonly store: StateStore,
  ) {
    this.guests = new GuestList(context, store);
  }

  listDevices(): PairedDevice[] {
    return this.listDevicesWithHashes().map(omitTokenHash);
  }

  hasRecentGuest(): boolean {
    return this.guests.hasRecentGuest();
  }

  findDevice(token: string): PairedDevice | undefined {
    // Comparing hashes leaks nothing about a token through timing.
    const tokenHash = hashToken(token);
    const device = this.listDevicesWithHashes().find((entry) => entry.tokenHash === tokenHash);
    return device && omitTokenHash(device);
  }

  addDevice(requestedName: string, access: PhoneAccess): { deviceName: string; token: string } {
    const { host } = this.context;
    const token = randomBytes(TOKEN_BYTES).toString('hex');
    const device: StoredDevice = {
      id: randomBytes(DEVICE_ID_BYTES).toString('hex'),
      // The CLI prints the name, and a terminal would execute control characters.
      name: requestedName.replace(/\p{Cc}/gu, ' '),
      pairedAt: new Date(host.getTimeMs()).toISOString(),
      tokenHash: hashToken(token),
    };
    if (access === 'guest') this.guests.addGuest(device);
    else this.store.commitChanges({ devices: [...this.store.state.devices, device] });
    logEvent(host, 'Paired device', { deviceId: device.id, deviceName: device.name, access });
    return { deviceName: device.name, token };
  }

  /** Takes effect at once, also when the state file cannot be written. */
  revokeDevice(deviceId: string): RevokedDevice {
    const device = this.listDevices().find(({ id }) => id === deviceId);
    if (!device) throw new ApiError('not_found', `No paired phone has this id: id=${deviceId}`);

    const { devices } = this.store.state;
    if (device.access === 'guest') this.guests.removeGuest(deviceId);
    else this.store.applyChanges({ devices: devices.filter(({ id }) => id !== deviceId) });
    logEvent(this.context.host, 'Revoked device', { deviceId, deviceName: device.name });
    this.context.events.emit('deviceRevoked', deviceId);
    return { ...device, isSaved: !this.store.hasUnsavedChanges };
  }

  private listDevicesWithHashes(): (PairedDevice & StoredDevice)[] {
    return [
      ...this.store.state.devices.map((device) => ({ ...device, access: 'full' as const })),
      ...this.guests.listGuests().map((guest) => ({ ...guest, access: 'guest' as const })),
    ];
  }
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function omitTokenHash({ id, name, pairedAt, access, remainingS }: PairedDevice): PairedDevice {
  return { id, name, pairedAt, access, remainingS };
}
