import {
  findProgramIndex,
  MAX_LAUNCHER_COMMAND_LENGTH,
  splitLauncherCommand,
  type LauncherCommandError,
} from '@armrest/shared';
import { ApiError } from '../http/apiError';

const ERROR_MESSAGES: Record<LauncherCommandError['reason'], string> = {
  tooLong: `Command is longer than ${MAX_LAUNCHER_COMMAND_LENGTH} characters`,
  controlCharacter: 'Command has a line break or another control character',
  variable: 'Launchers run without a shell, so variables and substitutions are not expanded',
  operator: 'Launchers run without a shell, so ; & | < > must be quoted or moved to a script',
  unquotedCharacter: 'Launchers run without a shell, so ( ) * ? # must be quoted',
  unclosedQuote: 'Command has an unclosed quote or a final backslash',
  relativePath: 'The path of the program must start with / or ~/',
  missingProgram: 'Command must start with a program name or path',
};

/** Returns the argument vector of `command`, with `~/` expanded. Throws `not_allowed` if invalid. */
export function parseLauncherCommand(command: string, homeDirectory: string): string[] {
  const result = splitLauncherCommand(command);
  if (!result.isValid) {
    const message = `${ERROR_MESSAGES[result.reason]}: command=${JSON.stringify(command)}`;
    throw new ApiError('not_allowed', message);
  }
  const programIndex = findProgramIndex(result.words);
  // A shell expands `~/` at the start of a word and at the start of an assigned value.
  return result.words.map((word, index) =>
    word.replace(index < programIndex ? /(?<=^\w+=)~(?=\/)/ : /^~(?=\/)/, () => homeDirectory),
  );
}
