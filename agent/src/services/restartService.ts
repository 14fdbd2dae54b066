import {
  BLUETOOTH_UNIT,
  canRestartUnit,
  isRestartAllowed,
  pollUntil,
  splitScopedUnit,
} from '@armrest/shared';
import { runCheckedCommand, runCommand } from '../commands/runCommand';
import { runPrivilegedCommand } from '../commands/runPrivilegedCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import type { UnitProperties } from './parseUnitProperties';
import { readUnitProperties } from './unitStates';

// `systemctl restart` exits with 0 once a simple service has forked, also if it then crashes.
const OBSERVATION_DURATION_MS = 5000;
const POLL_INTERVAL_MS = 1000;

/** Rejects unless a phone may restart `scopedUnit` in its current state. */
export async function readRestartableUnit(
  host: LinuxHost,
  scopedUnit: string,
): Promise<UnitProperties> {
  assertRestartAllowed(scopedUnit);
  const properties = await readInstalledUnit(host, scopedUnit);
  // `scopedUnit` can be an alias of a unit of the display session.
  assertRestartAllowed(properties.resolvedUnit);
  if (canRestartUnit(properties)) return properties;
  throw new ApiError(
    'not_allowed',
    `Unit is neither running nor failed: unit=${scopedUnit} activeState=${properties.activeState}`,
  );
}

/** Resolves when the restarted unit has neither failed nor stopped for `OBSERVATION_DURATION_MS`. */
export async function restartService(
  host: LinuxHost,
  properties: UnitProperties,
  requester: Requester,
): Promise<void> {
  const unit = properties.resolvedUnit;
  if (unit === BLUETOOTH_UNIT) await runPrivilegedCommand(host, 'restartBluetooth', { requester });
  else await restartUserUnits(host, [unit], requester);
  const restartedProperties = await readInstalledUnit(host, unit);
  // A oneshot service is never `running`, and its exit with code 0 is a success.
  const isDaemon = [properties, restartedProperties].some(({ subState }) => subState === 'running');

  async function hasUnitFailed(): Promise<boolean> {
    const { activeState, result, restartCount } = await readInstalledUnit(host, unit);
    if (isDaemon && activeState === 'inactive') return true;
    return result !== 'success' || restartCount > restartedProperties.restartCount;
  }

  const pollOptions = { timeoutMs: OBSERVATION_DURATION_MS, intervalMs: POLL_INTERVAL_MS };
  if (await pollUntil(hasUnitFailed, pollOptions)) {
    throw new ApiError('command_failed', `Unit failed or stopped after its restart: unit=${unit}`);
  }
}

export async function restartUserUnits(
  host: LinuxHost,
  scopedUnits: string[],
  requester: Requester,
): Promise<void> {
  const values = { unitNames: scopedUnits.map((unit) => splitScopedUnit(unit).unitName) };
  // systemd refuses to start a unit that has reached its start limit, until that counter is reset.
  await runCommand(host, 'resetUserUnits', { values, requester });
  await runCheckedCommand(host, 'restartUserUnits', { values, requester });
}

function assertRestartAllowed(scopedUnit: string): void {
  if (isRestartAllowed(scopedUnit)) return;
  throw new ApiError(
    'not_allowed',
    `Unit belongs to the system or to the display session: unit=${scopedUnit}`,
  );
}

async function readInstalledUnit(host: LinuxHost, scopedUnit: string): Promise<UnitProperties> {
  const [properties] = await readUnitProperties(host, [scopedUnit]);
  if (properties?.isInstalled) return properties;
  throw new ApiError('not_found', `Unit is not installed: unit=${scopedUnit}`);
}
