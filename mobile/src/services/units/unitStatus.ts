import type { UnitState } from '@armrest/shared';

export type UnitStatus =
  | 'running'
  | 'finished'
  | 'starting'
  | 'restarting'
  | 'stopping'
  | 'stopped'
  | 'failed'
  | 'notInstalled'
  | 'unknown';

/** Reduces systemd's active state and sub-state to the one status that is shown. */
export function getUnitStatus(unitState: UnitState | undefined): UnitStatus {
  if (!unitState) return 'unknown';
  const { activeState, subState } = unitState;
  if (subState === 'not-found') return 'notInstalled';
  switch (activeState) {
    case 'active':
    case 'reloading':
    case 'refreshing':
      return subState === 'exited' ? 'finished' : 'running';
    case 'activating':
      return subState.startsWith('auto-restart') ? 'restarting' : 'starting';
    case 'deactivating':
      return 'stopping';
    case 'inactive':
      return 'stopped';
    case 'failed':
      return 'failed';
    default:
      return 'unknown';
  }
}
