import { splitScopedUnit, type DisplayUnit } from '@armrest/shared';
import { runCheckedCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import type { UnitProperties } from '../services/parseUnitProperties';
import { readUnitProperties } from '../services/unitStates';
import { DISPLAY_MANAGER_UNIT } from '../services/wellKnownUnits';

const GAME_MODE_UNITS = [
  'user/gamescope-session.service',
  'user/gamescope-session-plus@steam.service',
  'user/gamescope-session-plus@ogui-steam.service',
  'user/gamescope-session-plus@steam-plus.service',
];
const CRASH_LOOP_FAILURE_COUNT = 3;

/** Resolves to null when systemd does not answer. */
export function readDisplayManagerUnit(host: LinuxHost): Promise<DisplayUnit | null> {
  return readDisplayUnit(host, [DISPLAY_MANAGER_UNIT]);
}

/** Resolves to null when the user's systemd does not answer. */
export function readGameModeUnit(host: LinuxHost): Promise<DisplayUnit | null> {
  return readDisplayUnit(host, GAME_MODE_UNITS);
}

async function readDisplayUnit(host: LinuxHost, candidates: string[]): Promise<DisplayUnit | null> {
  const properties = await readUnitProperties(host, candidates).catch(() => []);
  const units = await Promise.all(
    properties.map(async (unit) => ({
      unit: unit.resolvedUnit,
      activeState: unit.activeState,
      subState: unit.subState,
      isInstalled: unit.isInstalled,
      isCrashLooping: unit.isInstalled && (await isCrashLooping(host, unit)),
    })),
  );
  // Every instance of an installed template counts as installed, so the state selects the one in use.
  return (
    units.find((unit) => unit.activeState === 'active') ??
    units.find((unit) => unit.activeState !== 'inactive' || unit.isCrashLooping) ??
    units.find((unit) => unit.isInstalled) ??
    units[0] ??
    null
  );
}

async function isCrashLooping(host: LinuxHost, unit: UnitProperties): Promise<boolean> {
  if (unit.result === 'start-limit-hit') return true;
  // `restartCount` stays high after a recovery, so it counts only while the unit is restarting.
  const isRestarting = unit.activeState === 'activating';
  if (isRestarting && unit.restartCount >= CRASH_LOOP_FAILURE_COUNT) return true;
  // The display manager starts a crashed session again by itself, which only the journal records.
  return (await countRecentFailures(host, unit.resolvedUnit)) >= CRASH_LOOP_FAILURE_COUNT;
}

async function countRecentFailures(host: LinuxHost, scopedUnit: string): Promise<number> {
  const { scope, unitName } = splitScopedUnit(scopedUnit);
  const unitMatch = scope === 'user' ? `USER_UNIT=${unitName}` : `UNIT=${unitName}`;
  const stdout = await runCheckedCommand(host, 'listRecentUnitFailures', {
    values: { unitMatch },
  }).catch(() => '');
  return stdout.split('\n').filter(Boolean).length;
}
