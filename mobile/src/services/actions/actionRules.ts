import type { ActionId, BoxAction, DangerLevel, DisplaySession } from '@armrest/shared';

const DANGER_LEVELS: DangerLevel[] = ['safe', 'disruptive', 'destructive'];

const USUAL_ACTION_IDS: Record<DangerLevel, ActionId[]> = {
  safe: ['open-big-picture', 'switch-to-game-mode'],
  disruptive: ['restart-display-session', 'restart-audio', 'switch-to-desktop', 'suspend'],
  destructive: ['reboot', 'power-off'],
};

/** The disabled rows and the skeleton of a box that has not listed its actions. */
export const PLACEHOLDER_ACTIONS: BoxAction[] = DANGER_LEVELS.flatMap((danger) =>
  USUAL_ACTION_IDS[danger].map((id) => ({
    id,
    danger,
    isSupported: true,
    unsupportedReason: null,
  })),
);

const TARGET_SESSIONS: Partial<Record<ActionId, DisplaySession>> = {
  'switch-to-game-mode': 'game',
  'switch-to-desktop': 'desktop',
};

interface ActionGroup {
  danger: DangerLevel;
  actions: BoxAction[];
}

/** Least dangerous first. `close-big-picture` has no row: it is Big Picture's long-press. */
export function groupActionsByDanger(actions: BoxAction[]): ActionGroup[] {
  const rowActions = actions.filter(({ id }) => id !== 'close-big-picture');
  return DANGER_LEVELS.map((danger) => ({
    danger,
    actions: rowActions.filter((action) => action.danger === danger),
  })).filter((group) => group.actions.length > 0);
}

/** Game Mode cannot close Big Picture, so there the session switch returns to the desktop. */
export function findReturnToDesktopAction(actions: BoxAction[]): BoxAction | undefined {
  const supportedActions = actions.filter((action) => action.isSupported);
  return (
    supportedActions.find(({ id }) => id === 'close-big-picture') ??
    supportedActions.find(({ id }) => id === 'switch-to-desktop')
  );
}

/** What the action does to a game that runs in `session`. */
export function getGameEffect(
  actionId: ActionId,
  session: DisplaySession,
): 'none' | 'suspended' | 'closed' {
  if (actionId === 'open-big-picture' || actionId === 'close-big-picture') return 'none';
  if (actionId === 'restart-audio') return 'none';
  if (actionId === 'suspend') return 'suspended';
  // The agent skips a switch to the current session.
  return TARGET_SESSIONS[actionId] === session ? 'none' : 'closed';
}
