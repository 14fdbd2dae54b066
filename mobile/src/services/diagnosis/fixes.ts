import type { ActionId, AudioOutput, BoxAction, DisplaySession } from '@armrest/shared';
import type { RecentAction } from '../../types/action.types';
import { hasErrorCode, isResponseLost } from '../agent/agentError';
import type { BoxSoundFix, CauseId, CheckResults, Fix } from './diagnosis.types';

// Each list starts with its least disruptive action.
const RESTART_ACTION_IDS: ActionId[] = ['restart-display-session', 'reboot'];
const GAME_MODE_ACTION_IDS: ActionId[] = ['restart-display-session', 'switch-to-desktop', 'reboot'];
const AUDIO_ACTION_IDS: ActionId[] = ['restart-audio', 'reboot'];
// A fault within this time of an action shows that it did not help; a later fault is a new one.
// The agent allows the next restart after the same time.
const FIX_EVALUATION_MS = 90_000;

export interface FixOptions {
  actions: BoxAction[];
  recentActions: RecentAction[];
  session: DisplaySession | undefined;
  /** The display session has not worked since the last OS update. */
  hasUnverifiedUpdate: boolean;
  /** False for an older agent, which cannot be updated while its disk is full. */
  canFreeSpace: boolean;
  currentTimeMs: number;
  hdmiOutputs?: AudioOutput[];
  /** The sound changes that the box accepted and did not apply. */
  ineffectiveChanges?: BoxSoundFix['change'][];
}

/** Returns null when only the user can fix `cause`. */
export function chooseFix(cause: CauseId, options: FixOptions): Fix | null {
  switch (cause) {
    case 'box_unreachable':
      return { kind: 'turn_on_box' };
    case 'tv_off':
    case 'tv_screen_off':
    case 'tv_unreachable':
      return { kind: 'turn_on_tv' };
    case 'wrong_input':
      return { kind: 'select_input' };
    case 'cable_unplugged':
      return null;
    case 'disk_full':
      if (options.canFreeSpace) return { kind: 'free_space' };
      return options.session === 'desktop' ? null : chooseAction(['switch-to-desktop'], options);
    case 'game_mode_crash_loop':
    case 'game_mode_failed':
    case 'steam_crash_loop':
    case 'steam_stopped':
      return chooseAction([...listUpdateActionIds(options), ...GAME_MODE_ACTION_IDS], options);
    case 'display_manager_crash_loop':
    case 'display_manager_stopped':
    case 'no_session':
      return chooseAction([...listUpdateActionIds(options), ...RESTART_ACTION_IDS], options);
    case 'no_signal':
      return chooseAction(RESTART_ACTION_IDS, options);
    case 'audio_stopped':
    case 'no_hdmi_output':
      return chooseAction(AUDIO_ACTION_IDS, options);
    case 'wrong_output':
      return chooseOutputFix(options);
    case 'box_muted':
      return chooseSoundFix({ kind: 'change_box_sound', change: 'unmute' }, options);
    case 'box_volume_zero':
      return chooseSoundFix({ kind: 'change_box_sound', change: 'raise_volume' }, options);
    case 'tv_muted':
      return { kind: 'change_tv_sound', change: 'unmute' };
    case 'tv_volume_zero':
      return { kind: 'change_tv_sound', change: 'raise_volume' };
  }
}

function chooseOutputFix(options: FixOptions): Fix | null {
  const output = options.hdmiOutputs?.find(({ isActive }) => !isActive);
  if (!output) return chooseAction(AUDIO_ACTION_IDS, options);
  return chooseSoundFix({ kind: 'change_box_sound', change: 'select_output', output }, options);
}

function chooseSoundFix(fix: BoxSoundFix, options: FixOptions): Fix | null {
  const isIneffective = options.ineffectiveChanges?.includes(fix.change);
  return isIneffective ? chooseAction(AUDIO_ACTION_IDS, options) : fix;
}

/** The action that leaves a bad OS version. A staged update blocks the rollback, and can fix it. */
function listUpdateActionIds({ actions, hasUnverifiedUpdate }: FixOptions): ActionId[] {
  if (!hasUnverifiedUpdate) return [];
  const isUpdateStaged = actions.some((action) => action.unsupportedReason === 'update_staged');
  return [isUpdateStaged ? 'reboot' : 'roll-back-os'];
}

/** The fix to offer when no check has failed. */
export function chooseFallbackFix(
  { box, tvInput }: CheckResults,
  options: FixOptions,
  hasSelectedInput: boolean,
): Fix | null {
  const isInputUnknown =
    tvInput.status === 'unknown' && ['not_reported', 'no_input_selection'].includes(tvInput.reason);
  if (isInputUnknown && !hasSelectedInput) return { kind: 'select_input' };
  return box.status === 'passed' ? chooseAction(RESTART_ACTION_IDS, options) : null;
}

/** The box also completes an action whose response is lost, as when the phone is locked meanwhile. */
export function hasActionRun({ status, error }: RecentAction): boolean {
  return status === 'success' || isResponseLost(error);
}

/** Whether a fault that is observed at `faultAtMs` shows that `action` did not help. */
export function isUnderEvaluation(action: RecentAction, faultAtMs: number): boolean {
  return hasActionRun(action) && faultAtMs - action.sentAtMs < FIX_EVALUATION_MS;
}

/** The agent refuses a restart soon after another one, which an earlier run of the app can have sent. */
function isRateLimited({ error, sentAtMs }: RecentAction, currentTimeMs: number): boolean {
  if (!hasErrorCode(error, 'rate_limited')) return false;
  return currentTimeMs - sentAtMs < (error.retryAfterS ?? 0) * 1000;
}

function hasFixFailed(action: RecentAction, currentTimeMs: number): boolean {
  if (action.isIneffective || hasErrorCode(action.error, 'command_failed')) return true;
  return isUnderEvaluation(action, currentTimeMs) || isRateLimited(action, currentTimeMs);
}

/** The first supported action that has not just failed, else the last supported one. */
function chooseAction(actionIds: ActionId[], options: FixOptions): Fix | null {
  const { actions, recentActions, currentTimeMs } = options;
  const failedIds = recentActions
    .filter((action) => hasFixFailed(action, currentTimeMs))
    .map(({ id }) => id);
  const candidates = actionIds.flatMap((actionId) =>
    actions.filter(({ id, isSupported }) => id === actionId && isSupported),
  );
  const action = candidates.find(({ id }) => !failedIds.includes(id)) ?? candidates.at(-1);
  return action ? { kind: 'run_action', action } : null;
}
