import { runCheckedCommand } from '../../commands/runCommand';
import type { KeyboardLayout } from '../../host/inputHost.types';
import type { LinuxHost } from '../../host/linuxHost.types';

/** Xwayland has its compositor's keymap, so this serves Wayland sessions as well as X11 ones. */
export async function readXServerKeymap(
  host: LinuxHost,
  display: string,
  authorityPath = `${host.homeDirectory}/.Xauthority`,
): Promise<KeyboardLayout> {
  const values = { display, authorityPath };
  return { keymapText: await runCheckedCommand(host, 'readXServerKeymap', { values }) };
}
