import * as z from 'zod';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError } from '../host/logEvent';
import { readStateFile, writeStateFile } from '../state/stateFile';

/** Applies separately to guests and to phones with full access. */
export const MAX_PLAYER_COUNT = 4;
export const PLAYERS_FILE_NAME = 'players.json';
// For this long after the agent starts, a new phone avoids the numbers of phones that may reconnect.
const RESERVATION_MS = 60_000;

/** The device that last had each player number, starting with player 1. */
const playersFileSchema = z.object({
  deviceIds: z.array(z.string().nullable()).min(MAX_PLAYER_COUNT),
});

/** Remembers each phone's player number. A failed read or write never prevents input. */
export class PlayerNumbers {
  private readonly startedAtMs = performance.now();
  private deviceIds = Array<string | null>(MAX_PLAYER_COUNT).fill(null);

  constructor(private readonly host: LinuxHost) {
    try {
      const savedFile = readStateFile(host, PLAYERS_FILE_NAME, playersFileSchema);
      if (savedFile) this.deviceIds = savedFile.deviceIds;
    } catch (error) {
      logError(host, 'Player numbers were not loaded', { cause: String(error) });
    }
  }

  /** Returns the phone's previous number, or the lowest that no phone of `activeDeviceIds` has. */
  assignNumber(deviceId: string, activeDeviceIds: string[]): number {
    // A number above `MAX_PLAYER_COUNT` is kept only across a restart of the agent.
    if (this.deviceIds.indexOf(deviceId) >= MAX_PLAYER_COUNT && !this.hasReservations()) {
      this.removeDevice(deviceId);
    }
    if (!this.deviceIds.includes(deviceId)) {
      this.deviceIds[this.findFreeIndex(activeDeviceIds)] = deviceId;
      this.saveNumbers();
    }
    return this.deviceIds.indexOf(deviceId) + 1;
  }

  hasNumber(deviceId: string, playerNumber: number | null): boolean {
    return playerNumber !== null && this.deviceIds[playerNumber - 1] === deviceId;
  }

  removeDevice(deviceId: string): void {
    if (!this.deviceIds.includes(deviceId)) return;
    this.deviceIds[this.deviceIds.indexOf(deviceId)] = null;
    this.saveNumbers();
  }

  /** The devices whose number is lower than that of `deviceId`. */
  listPrecedingDeviceIds(deviceId: string): string[] {
    return this.deviceIds.slice(0, this.deviceIds.indexOf(deviceId)).filter((id) => id !== null);
  }

  private hasReservations(): boolean {
    return performance.now() - this.startedAtMs < RESERVATION_MS;
  }

  private findFreeIndex(activeDeviceIds: string[]): number {
    if (this.hasReservations() && this.deviceIds.includes(null))
      return this.deviceIds.indexOf(null);
    const index = this.deviceIds.findIndex((id) => id === null || !activeDeviceIds.includes(id));
    return index === -1 ? this.deviceIds.length : index;
  }

  private saveNumbers(): void {
    try {
      writeStateFile(this.host, PLAYERS_FILE_NAME, { deviceIds: this.deviceIds });
    } catch (error) {
      logError(this.host, 'Player numbers were not saved', { cause: String(error) });
    }
  }
}
