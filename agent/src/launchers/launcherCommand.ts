import { MAX_LAUNCHER_COMMAND_LENGTH } from '@armrest/shared';
import { parse, quote } from 'shell-quote';
import { ApiError } from '../http/apiError';

const CONTROL_CHARACTER_PATTERN = /(?!\t)\p{Cc}/u;
// shell-quote drops an unclosed quote and keeps a backtick as text, both without an error.
const WELL_QUOTED_PATTERN = /^(?:[^'"\\`]|\\.|'[^']*'|"(?:[^"\\`]|\\.)*")*$/;
const PLAIN_ARGUMENT_PATTERN = /^[\w@%+=:,./-]+$/;
/** A name to find on `$PATH`, or an absolute path. It excludes `NAME=value` and `./program`. */
const PROGRAM_PATTERN = /^(?:\/.+|[^-/=][^/=]*)$/;

/**
 * Splits `command` into an argument vector by the shell's quoting rules, and expands a leading `~/`.
 * Throws `not_allowed` for syntax that only a shell could run.
 */
export function parseLauncherCommand(command: string, homeDirectory: string): string[] {
  const text = command.trim();
  const createError = (reason: string) =>
    new ApiError('not_allowed', `${reason}: command=${JSON.stringify(text)}`);

  if (text.length > MAX_LAUNCHER_COMMAND_LENGTH) {
    throw createError(`Command is longer than ${MAX_LAUNCHER_COMMAND_LENGTH} characters`);
  }
  if (CONTROL_CHARACTER_PATTERN.test(text)) {
    throw createError('Command has a line break or another control character');
  }
  if (!WELL_QUOTED_PATTERN.test(text)) {
    throw createError('Command has an unclosed quote, a final backslash or a backtick');
  }
  const words = splitWords(text);
  if (!words) {
    throw createError('Launchers run without a shell, so ; & | < > ( ) $ * ? # must be quoted');
  }
  const argv = words.map((word) => (word.startsWith('~/') ? homeDirectory + word.slice(1) : word));
  if (!PROGRAM_PATTERN.test(argv[0] ?? '')) {
    throw createError('Command must start with a program name or an absolute path');
  }
  return argv;
}

/** The inverse of `parseLauncherCommand`. Unlike `quote` alone, it leaves `--name=value` readable. */
export function formatLauncherCommand(argv: readonly string[]): string {
  return argv.map((word) => (PLAIN_ARGUMENT_PATTERN.test(word) ? word : quote([word]))).join(' ');
}

/** Returns null when `text` has an operator, a variable, a glob or a comment. */
function splitWords(text: string): string[] | null {
  try {
    const entries = parse(text, (variableName) => ({ variableName }));
    return entries.every((entry) => typeof entry === 'string') ? entries : null;
  } catch {
    // shell-quote throws on a malformed `${…}`.
    return null;
  }
}
