import { createHash } from 'node:crypto';

const LAUNCHER_ID_LENGTH = 16;
// Steam puts each argument of an imported desktop entry in quotes.
const SHORTCUT_ARGUMENTS_PATTERN = /\brun-launcher"? "?([0-9a-f]{16})\b/;

/** Derived from `argv`, so a launcher that is allowed again reuses its Steam shortcut. */
export function computeLauncherId(argv: readonly string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(argv))
    .digest('hex')
    .slice(0, LAUNCHER_ID_LENGTH);
}

/** Returns the id of the launcher that a Steam shortcut runs, or null for any other shortcut. */
export function findLauncherId(shortcutCommandLine: string): string | null {
  return SHORTCUT_ARGUMENTS_PATTERN.exec(shortcutCommandLine)?.[1] ?? null;
}
