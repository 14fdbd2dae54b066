import { runCheckedCommand } from '../../commands/runCommand';
import type { LinuxHost } from '../../host/linuxHost.types';
import type { LayoutList } from './layoutList';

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
