import { runCheckedCommand } from '../../commands/runCommand';
import type { KeyboardLayout, LayoutNames } from '../../host/inputHost.types';
import type { LinuxHost } from '../../host/linuxHost.types';

const DEFAULT_LAYOUT_NAME = 'us';

/** The XKB settings of a session. `layouts` and `variants` are parallel comma-separated lists. */
export interface LayoutList {
  layouts?: string;
  variants?: string;
  options?: string;
}

export function selectLayout(
  { layouts = '', variants = '', options = '' }: LayoutList,
  index = 0,
): LayoutNames {
  const layout = layouts.split(',')[index]?.trim();
  if (!layout) return { layout: DEFAULT_LAYOUT_NAME, variant: '', options };
  return { layout, variant: variants.split(',')[index]?.trim() ?? '', options };
}

export function getEnvironmentLayouts(environment: Record<string, string>): LayoutList {
  return {
    layouts: environment.XKB_DEFAULT_LAYOUT,
    variants: environment.XKB_DEFAULT_VARIANT,
    options: environment.XKB_DEFAULT_OPTIONS,
  };
}

/** The layouts of the login screen, and of a desktop that has none of its own. */
export async function readSystemLayouts(host: LinuxHost): Promise<LayoutList> {
  const output = await runCheckedCommand(host, 'readSystemKeyboardLayout');
  // The pattern excludes `n/a` and `(unset)`, which localectl prints for an empty field.
  const readField = (name: string) =>
    new RegExp(`X11 ${name}: ([\\w,:-]+) *$`, 'm').exec(output)?.[1];
  return {
    layouts: readField('Layout'),
    variants: readField('Variant'),
    options: readField('Options'),
  };
}

/** Xwayland has its compositor's keymap, so this serves Wayland sessions as well as X11 ones. */
export async function readXServerKeymap(
  host: LinuxHost,
  display: string,
  authorityPath = `${host.homeDirectory}/.Xauthority`,
): Promise<KeyboardLayout> {
  const values = { display, authorityPath };
  return { keymapText: await runCheckedCommand(host, 'readXServerKeymap', { values }) };
}
