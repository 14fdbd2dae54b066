import { createUnitCatalog } from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { MAX_WATCHED_UNITS } from '@armrest/shared';
import type { TestPhone } from './seedPhone';

/** As many of a simulated box's units as can be watched. `user/sunshine.service` is not one. */
export const UNITS_AT_LIMIT = [...createUnitCatalog().keys()].slice(0, MAX_WATCHED_UNITS);

/** Stores the active box's watched units before the app starts. */
export async function seedWatchedUnits({ platform }: TestPhone, units: string[]): Promise<void> {
  const { activeBoxId, setWatchedUnits } = (
    await createCoreRuntime(platform)
  ).boxesStore.getState();
  if (activeBoxId === null) throw new Error('seedWatchedUnits needs a box: activeBoxId=null');
  await setWatchedUnits(activeBoxId, units);
}
