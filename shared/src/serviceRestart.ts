import * as z from 'zod';
import { scopedUnitSchema, splitScopedUnit, type UnitState } from './services.schema';

export const AGENT_UNIT = 'user/armrest-agent.service';
/** The only system unit that a phone can restart by name. */
export const BLUETOOTH_UNIT = 'system/bluetooth.service';

// A session also ends when its message bus restarts.
const SESSION_UNIT_PATTERN =
  /^user\/(gamescope|steam-launcher\.|plasma-|gnome-session|org\.gnome\.Shell|wayland-(wm|session)|(sway|niri|hyprland|cosmic-session)\.|dbus(-broker)?\.)/;

export const restartServiceRequestSchema = z.object({ unit: scopedUnitSchema });
export type RestartServiceRequest = z.infer<typeof restartServiceRequestSchema>;

/** Whether the unit is one of the user units that Game Mode or a desktop consists of. */
export function isDisplaySessionUnit(scopedUnit: string): boolean {
  return SESSION_UNIT_PATTERN.test(scopedUnit);
}

export function isRestartAllowed(scopedUnit: string): boolean {
  if (splitScopedUnit(scopedUnit).scope === 'system') return scopedUnit === BLUETOOTH_UNIT;
  return !isDisplaySessionUnit(scopedUnit);
}

/** A stopped unit is excluded, because restarting it would start any installed program. */
export function canRestartUnit({ unit, activeState }: UnitState): boolean {
  return isRestartAllowed(unit) && activeState !== 'inactive';
}
