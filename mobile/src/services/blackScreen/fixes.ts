import type { ActionId, BoxAction, DisplaySession } from '@armrest/shared';
import type { RecentAction } from '../../types/action.types';
import { hasErrorCode } from '../agent/agentError';
import type { CauseId, CheckResults, Fix } from './blackScreen.types';

// Each list starts with its least disruptive action.
const RESTART_ACTION_IDS: ActionId[] = ['restart-display-session', 'reboot'];
const GAME_MODE_ACTION_IDS: ActionId[] = ['restart-display-session', 'switch-to-desktop', 'reboot'];

export interface FixOptions {
  actions: BoxAction[];
  recentActions: RecentAction[];
  session: DisplaySession | undefined;
}

/** Returns null when only the user can fix `cause`. */
export function chooseFix(cause: CauseId, options: FixOptions): Fix | null {
  switch (cause) {
    case 'box_unreachable':
      return { kind: 'wake_box' };
    case 'tv_off':
    case 'tv_unreachable':
      return { kind: 'turn_on_tv' };
    case 'wrong_input':
      return { kind: 'select_input' };
    case 'cable_unplugged':
      return null;
    case 'disk_full':
      return options.session === 'desktop' ? null : chooseAction(['switch-to-desktop'], options);
    case 'game_mode_crash_loop':
    case 'game_mode_failed':
      return chooseAction(GAME_MODE_ACTION_IDS, options);
    case 'display_manager_crash_loop':
    case 'display_manager_stopped':
    case 'no_session':
    case 'no_signal':
      return chooseAction(RESTART_ACTION_IDS, options);
  }
}

/** What to try when no check has failed. */
export function chooseFallbackFix({ box, tvInput }: CheckResults, options: FixOptions): Fix | null {
  if (tvInput.status === 'unknown' && tvInput.reason === 'not_reported') {
    return { kind: 'select_input' };
  }
  return box.status === 'passed' ? chooseAction(RESTART_ACTION_IDS, options) : null;
}

/** The first supported action that has not just been tried, else the last supported one. */
function chooseAction(actionIds: ActionId[], { actions, recentActions }: FixOptions): Fix | null {
  const triedIds = recentActions
    .filter(({ status, error }) => status === 'success' || hasErrorCode(error, 'command_failed'))
    .map(({ id }) => id);
  const candidates = actionIds.flatMap((actionId) =>
    actions.filter(({ id, isSupported }) => id === actionId && isSupported),
  );
  const action = candidates.find(({ id }) => !triedIds.includes(id)) ?? candidates.at(-1);
  return action ? { kind: 'run_action', action } : null;
}
