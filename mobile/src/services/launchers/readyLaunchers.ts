import type { Launcher } from '@armrest/shared';
import { canonicalizeCommand } from './commandText';

/** The installed launchers whose command is not saved yet, under any label or quoting. */
export function listReadyLaunchers(
  installedLaunchers: readonly Launcher[],
  savedLaunchers: readonly Launcher[],
): Launcher[] {
  const savedCommands = savedLaunchers.map(({ command }) => canonicalizeCommand(command));
  return installedLaunchers.filter(
    ({ command }) => !savedCommands.includes(canonicalizeCommand(command)),
  );
}
