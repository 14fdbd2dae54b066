import type { DisplayUnit } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import type { UnitProperties } from '../services/parseUnitProperties';
import { readUnitProperties } from '../services/unitStates';
import { DISPLAY_MANAGER_UNIT } from '../services/wellKnownUnits';
import {
  CRASH_LOOP_FAILURE_COUNT,
  isOngoingCrashLoop,
  listRecentFailures,
  readDisplayManagerStartUs,
} from './unitFailures';

const GAME_MODE_UNITS = [
  'user/gamescope-session.service',
  'user/gamescope-session-plus@steam.service',
  'user/gamescope-session-plus@ogui-steam.service',
  'user/gamescope-session-plus@steam-plus.service',
];
/** SteamOS and CachyOS run Steam in this unit, and start it again whenever it stops. */
const STEAM_LAUNCHER_UNIT = 'user/steam-launcher.service';

/** Resolves to null when systemd does not respond. */
export function readDisplayManagerUnit(host: LinuxHost): Promise<DisplayUnit | null> {
  return readDisplayUnit(host, [DISPLAY_MANAGER_UNIT]);
}

/** Resolves to null when the user's systemd does not respond. */
export function readGameModeUnit(host: LinuxHost): Promise<DisplayUnit | null> {
  return readDisplayUnit(host, GAME_MODE_UNITS);
}

/** Resolves to null when the user's systemd does not respond. */
export function readSteamLauncherUnit(host: LinuxHost): Promise<DisplayUnit | null> {
  return readDisplayUnit(host, [STEAM_LAUNCHER_UNIT]);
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
  return hasCrashLoopInJournal(host, unit).catch(() => false);
}

/** Counts only the failures since the last manual restart of the display manager. */
async function hasCrashLoopInJournal(host: LinuxHost, unit: UnitProperties): Promise<boolean> {
  const failures = await listRecentFailures(host, unit.resolvedUnit);
  if (!isOngoingCrashLoop(failures, host.getTimeMs())) return false;
  // A manual restart resets `restartCount`.
  if (unit.unit === DISPLAY_MANAGER_UNIT) return unit.restartCount >= CRASH_LOOP_FAILURE_COUNT;

  // The display manager starts a crashed session again by itself, which only the journal records.
  const startUs = await readDisplayManagerStartUs(host);
  const laterFailures = failures.filter(({ monotonicUs }) => monotonicUs > startUs);
  return isOngoingCrashLoop(laterFailures, host.getTimeMs());
}
