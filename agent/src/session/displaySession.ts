import type { DisplaySession } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import type { ProcessEntry } from '../processes/processStat';

type SessionContext = Pick<AgentContext, 'processScanner'>;

const GAMESCOPE_PROCESS_NAMES = ['gamescope-wl', 'gamescope'];
const DESKTOP_PROCESS_NAMES = [
  'kwin_wayland',
  'kwin_x11',
  'plasmashell',
  'gnome-shell',
  'cinnamon',
  'cosmic-comp',
  'budgie-panel',
  'lxqt-session',
  'mate-session',
  'xfce4-session',
  'Hyprland',
  'i3',
  'labwc',
  'niri',
  'openbox',
  'sway',
];

/**
 * Starts no child process. The oldest compositor owns the display: gamescope can run nested on a
 * desktop, and a desktop can run nested in Game Mode.
 */
export function findCompositor({ processScanner }: SessionContext): ProcessEntry | undefined {
  return processScanner.findProcesses(...GAMESCOPE_PROCESS_NAMES, ...DESKTOP_PROCESS_NAMES)[0];
}

export function readDisplaySession(context: SessionContext): DisplaySession {
  return getCompositorSession(findCompositor(context));
}

export function getCompositorSession(compositor: ProcessEntry | undefined): DisplaySession {
  if (!compositor) return 'unknown';
  return GAMESCOPE_PROCESS_NAMES.includes(compositor.name) ? 'game' : 'desktop';
}
