import { MAX_LAUNCHER_COMMAND_LENGTH } from './launchers.schema';

// The apostrophe of `Kirby's.nes` is inside a word, and no quote at the end of a word closes it.
const APOSTROPHE = String.raw`(?<=[\p{L}\d])'(?=\p{L})(?![^']*'(?:\s|$))`;
const SINGLE_QUOTED_TEXT = `'([^']*)'`;
// A shell would expand a dollar sign or a backtick (\x60) between double quotes.
const DOUBLE_QUOTED_TEXT = String.raw`"((?:[^"\\$\x60]|\\.)*)"`;
const ESCAPED_CHARACTER = String.raw`\\(.)`;
const LITERAL = [APOSTROPHE, SINGLE_QUOTED_TEXT, DOUBLE_QUOTED_TEXT, ESCAPED_CHARACTER].join('|');

const LITERAL_PATTERN = new RegExp(LITERAL, 'gsu');
const WORD_PATTERN = new RegExp(`(?:${LITERAL}|[^ \t])+`, 'gsu');
const CONTROL_CHARACTER_PATTERN = /(?!\t)\p{Cc}/u;
const ASSIGNMENT_PATTERN = /^[A-Za-z_]\w*=/;
/** A name to find on `$PATH`, or a path that starts at `/` or `~/`. */
const PROGRAM_PATTERN = /^(?:~?\/.+|[^-/=][^/=]*)$/;

/** What only a shell could interpret, in the unquoted text of a word. */
const SHELL_SYNTAX_PATTERNS = [
  ['variable', /[$`]/],
  ['operator', /[;&|<>]/],
  ['unquotedCharacter', /^#|[()*?]/],
  ['unclosedQuote', /['"\\]/],
] as const;

export interface LauncherCommandError {
  reason:
    | 'tooLong'
    | 'controlCharacter'
    | (typeof SHELL_SYNTAX_PATTERNS)[number][0]
    | 'relativePath'
    | 'missingProgram';
  /** The character or the program that caused the error, or an empty string. */
  token: string;
}

type SplitResult = { isValid: true; words: string[] } | ({ isValid: false } & LauncherCommandError);

/**
 * Splits `command` by the shell's quoting rules. Launchers run without a shell, so its other syntax
 * is invalid unless it has only one meaning: leading `NAME=value` words, which get `env` prepended,
 * the query of a URL, and an apostrophe inside a word. The app and the agent both apply this rule.
 */
export function splitLauncherCommand(command: string): SplitResult {
  const text = command.trim();
  if (text.length > MAX_LAUNCHER_COMMAND_LENGTH) return createFailure('tooLong');
  if (CONTROL_CHARACTER_PATTERN.test(text)) return createFailure('controlCharacter');

  const quotedWords = text.match(WORD_PATTERN) ?? [];
  const unquotedTexts = quotedWords.map(removeLiteralText);
  for (const [reason, pattern] of SHELL_SYNTAX_PATTERNS) {
    const token = unquotedTexts
      .map((unquotedText) => pattern.exec(unquotedText)?.[0])
      .find(Boolean);
    if (token) return createFailure(reason, token);
  }

  const words = quotedWords.map(removeQuotes);
  const program = words.find((word) => !ASSIGNMENT_PATTERN.test(word)) ?? '';
  if (!PROGRAM_PATTERN.test(program)) {
    return createFailure(program.includes('/') ? 'relativePath' : 'missingProgram', program);
  }
  return { isValid: true, words: program === words[0] ? words : ['env', ...words] };
}

/** The inverse of `splitLauncherCommand`. A shell splits the result into the same words. */
export function formatLauncherCommand(words: readonly string[]): string {
  return words.map(quoteWord).join(' ');
}

/** Returns the index of the first word after a leading `env NAME=value…`. */
export function findProgramIndex(words: readonly string[]): number {
  const index = words.findIndex(
    (word, wordIndex) => wordIndex > 0 && !ASSIGNMENT_PATTERN.test(word),
  );
  return words[0] === 'env' && index > 1 ? index : 0;
}

function createFailure(reason: LauncherCommandError['reason'], token = ''): SplitResult {
  return { isValid: false, reason, token };
}

function removeLiteralText(word: string): string {
  return word
    .replace(LITERAL_PATTERN, '')
    .replace(/:\/\/.*/, (url) => url.replace(/\?|&(?=\w)/g, ''));
}

function removeQuotes(word: string): string {
  return word.replace(
    LITERAL_PATTERN,
    (apostrophe, singleQuoted?: string, doubleQuoted?: string, escaped?: string) =>
      singleQuoted ?? doubleQuoted?.replace(/\\(["\\$`])/g, '$1') ?? escaped ?? apostrophe,
  );
}

function quoteWord(word: string): string {
  if (/^(?:~\/)?[\w@%+=:,./-]+$/.test(word)) return word;
  if (word.includes("'") && !/["\\$`!]/.test(word)) return `"${word}"`;
  return `'${word.replaceAll("'", String.raw`'\''`)}'`;
}
