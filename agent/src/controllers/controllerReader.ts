import type { ConnectedController } from '@armrest/shared';
import { readHostFile } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { createGuardedReader } from '../telemetry/guardedReader';
import { readBluezObjects, type BluezPad } from './bluezObjects';
import { buildBattery, readKernelBattery } from './padBattery';
import { parseInputDevices, type InputPad } from './parseInputDevices';

const BLUEZ_CACHE_DURATION_MS = 60_000;
// BlueZ can report a new pad's battery a few seconds after its input device appears.
const FIRST_CACHE_DURATION_MS = 5000;

/**
 * Returns a reader of the connected controllers, which the Dashboard polls. It reads kernel files,
 * and starts a process only for a Bluetooth pad whose battery the kernel does not report: once per
 * `BLUEZ_CACHE_DURATION_MS`, and when the set of pads changes.
 */
export function createControllerReader(host: LinuxHost): () => Promise<ConnectedController[]> {
  // A generic HID driver queries the pad for each read, which blocks if the pad does not respond.
  const readGuardedBattery = createGuardedReader((id: string) => readKernelBattery(host, id));
  let cache: { key: string; expiresAtMs: number; pads: Promise<BluezPad[]> } | undefined;

  function readCachedBluezPads(key: string): Promise<BluezPad[]> {
    if (cache?.key !== key || performance.now() >= cache.expiresAtMs) {
      const pads = readBluezObjects(host).then(
        (objects) => objects.pads,
        () => [],
      );
      const durationMs = cache?.key === key ? BLUEZ_CACHE_DURATION_MS : FIRST_CACHE_DURATION_MS;
      cache = { key, expiresAtMs: performance.now() + durationMs, pads };
    }
    return cache.pads;
  }

  async function readBattery({ id, address }: InputPad, cacheKey: string) {
    const kernelBattery = await readGuardedBattery(id);
    if (kernelBattery !== null || address === null) return kernelBattery;
    const bluezPads = await readCachedBluezPads(cacheKey);
    const percent = bluezPads.find((pad) => pad.address === address)?.batteryPercent ?? null;
    return percent === null ? null : buildBattery(percent);
  }

  return async () => {
    const pads = parseInputDevices((await readHostFile(host, '/proc/bus/input/devices')) ?? '');
    const cacheKey = pads.map(({ id }) => id).join();
    return Promise.all(
      pads.map(async (pad) => ({ ...pad, battery: await readBattery(pad, cacheKey) })),
    );
  };
}
