import {
  MAX_LAUNCHER_COMMAND_LENGTH,
  MAX_LAUNCHER_LABEL_LENGTH,
  splitLauncherCommand,
  type Launcher,
} from '@armrest/shared';
import { t } from 'i18next';
import { validateName } from '../../utils/validateName';
import { canonicalizeCommand } from './commandText';

export type LauncherErrors = Partial<Record<keyof Launcher, string>>;

type LauncherValidation =
  { isValid: true; launcher: Launcher } | { isValid: false; errors: LauncherErrors };

/** Reverts a keyboard's smart punctuation. An unpaired ’ stays, because a file name can have one. */
function normalizeCommand(text: string): string {
  return text
    .replace(/\u00a0/g, ' ')
    .replace(/ [–—](?=\w)/g, ' --')
    .replace(/“([^”]*)”/g, '"$1"')
    .replace(/‘([^’]*)’/g, "'$1'")
    .trim();
}

/** Applies the agent's own rule, so that `armrest-agent allow` accepts every valid command. */
export function findCommandError(command: string): string | undefined {
  if (command === '') return t('launchers.command.empty');
  const result = splitLauncherCommand(canonicalizeCommand(command));
  if (result.isValid) return undefined;

  const { reason, token } = result;
  const fileName = token.split('/').at(-1);
  const maxLength = MAX_LAUNCHER_COMMAND_LENGTH;
  return t(`launchers.command.errors.${reason}`, { token, fileName, maxLength });
}

export function validateLauncher(fields: Launcher): LauncherValidation {
  const label = validateName(fields.label, MAX_LAUNCHER_LABEL_LENGTH);
  const command = normalizeCommand(fields.command);
  const commandError = findCommandError(command);
  if (label.isValid && commandError === undefined) {
    return { isValid: true, launcher: { label: label.name, command } };
  }
  const labelError = label.isValid
    ? undefined
    : t(`common.name.${label.reason}`, { maxLength: MAX_LAUNCHER_LABEL_LENGTH });
  return { isValid: false, errors: { label: labelError, command: commandError } };
}
