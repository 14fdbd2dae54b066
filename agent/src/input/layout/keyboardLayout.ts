import type { AgentContext } from '../../agentContext';
import type { KeyboardLayout, Keymap } from '../../host/inputHost.types';
import { readDisplayEnvironment } from '../../session/displayEnvironment';
import { findCompositor } from '../../session/displaySession';
import { readGamescopeLayout } from './gamescopeLayout';
import { readGnomeLayout } from './gnomeLayout';
import { readKdeLayout } from './kdeLayout';
import {
  getEnvironmentLayouts,
  readSystemLayouts,
  readXServerKeymap,
  selectLayout,
} from './layoutSources';

/** By the process name of the compositor. */
const LAYOUT_READERS: Record<string, (context: AgentContext) => Promise<KeyboardLayout>> = {
  gamescope: readGamescopeLayout,
  'gamescope-wl': readGamescopeLayout,
  kwin_wayland: readKdeLayout,
  kwin_x11: readKdeLayout,
  plasmashell: readKdeLayout,
  'gnome-shell': readGnomeLayout,
};

/** Rejects when the session does not report its layout, because a guess would type other text. */
export type KeymapReader = () => Promise<Keymap>;

/** Reads the layout at each call, because the user can change it, and compiles it once. */
export function createKeymapReader(context: AgentContext): KeymapReader {
  let cached: { layoutKey: string; keymap: Keymap } | undefined;
  return async () => {
    const layout = await readKeyboardLayout(context);
    const layoutKey = JSON.stringify(layout);
    if (cached?.layoutKey !== layoutKey) {
      cached = { layoutKey, keymap: context.host.loadKeymap(layout) };
    }
    return cached.keymap;
  };
}

async function readKeyboardLayout(context: AgentContext): Promise<KeyboardLayout> {
  const compositor = findCompositor(context);
  if (!compositor) return selectLayout(await readSystemLayouts(context.host));
  const readLayout = LAYOUT_READERS[compositor.name];
  return readLayout ? readLayout(context) : readOtherDesktopLayout(context, compositor.processId);
}

async function readOtherDesktopLayout(
  context: AgentContext,
  compositorProcessId: number,
): Promise<KeyboardLayout> {
  const { host, processScanner } = context;
  const environment = {
    ...processScanner.readEnvironment(compositorProcessId),
    ...readDisplayEnvironment(context),
  };
  if (environment.DISPLAY) {
    return readXServerKeymap(host, environment.DISPLAY, environment.XAUTHORITY);
  }
  const defaults = getEnvironmentLayouts(environment);
  return selectLayout(defaults.layouts ? defaults : await readSystemLayouts(host));
}
