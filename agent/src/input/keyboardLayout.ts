import type { AgentContext } from '../agentContext';
import { runCheckedCommand } from '../commands/runCommand';
import { readHostFile } from '../host/hostFiles';
import type { KeyboardLayout, Keymap } from '../host/inputHost.types';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseAssignments } from '../processes/parseAssignments';
import { readDisplayEnvironment } from '../session/displayEnvironment';
import { readDisplaySession } from '../session/displaySession';

const DEFAULT_LAYOUT_NAME = 'us';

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
  if (readDisplaySession(context) !== 'game') {
    return (await readKdeLayout(context.host)) ?? (await readSystemLayout(context.host));
  }
  const { XKB_DEFAULT_LAYOUT, XKB_DEFAULT_VARIANT, XKB_DEFAULT_OPTIONS } =
    readDisplayEnvironment(context);
  return selectFirstLayout(XKB_DEFAULT_LAYOUT, XKB_DEFAULT_VARIANT, XKB_DEFAULT_OPTIONS);
}

async function readKdeLayout(host: LinuxHost): Promise<KeyboardLayout | null> {
  const text = (await readHostFile(host, `${host.configDirectory}/kxkbrc`)) ?? '';
  const settings = parseAssignments(text.replaceAll('\r', ''), '\n');
  if (!settings.LayoutList || settings.Use === 'false') return null;
  // KWin applies `Options` only together with `ResetOldOptions`.
  const options = settings.ResetOldOptions === 'true' ? settings.Options : '';
  return selectFirstLayout(settings.LayoutList, settings.VariantList, options);
}

async function readSystemLayout(host: LinuxHost): Promise<KeyboardLayout> {
  const output = await runCheckedCommand(host, 'readSystemKeyboardLayout');
  // The pattern excludes `n/a` and `(unset)`, which localectl prints for an empty field.
  const readField = (name: string) =>
    new RegExp(`X11 ${name}: ([\\w,:-]+) *$`, 'm').exec(output)?.[1];
  return selectFirstLayout(readField('Layout'), readField('Variant'), readField('Options'));
}

/** `layouts` and `variants` are comma-separated lists; a session starts with their first entry. */
function selectFirstLayout(layouts = '', variants = '', options = ''): KeyboardLayout {
  const layout = layouts.split(',')[0]?.trim();
  if (!layout) return { layout: DEFAULT_LAYOUT_NAME, variant: '', options };
  return { layout, variant: variants.split(',')[0]?.trim() ?? '', options };
}
