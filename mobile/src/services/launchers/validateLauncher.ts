import {
  launcherSchema,
  MAX_LAUNCHER_COMMAND_LENGTH,
  MAX_LAUNCHER_LABEL_LENGTH,
  type Launcher,
} from '@armrest/shared';
import { t } from 'i18next';
import { validateName } from '../../utils/validateName';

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

function findCommandError(command: string): string | undefined {
  if (command === '') return t('launchers.command.empty');
  if (/[\r\n]/.test(command)) return t('launchers.command.multiline');
  if (launcherSchema.shape.command.safeParse(command).success) return undefined;
  return t('common.name.tooLong', { maxLength: MAX_LAUNCHER_COMMAND_LENGTH });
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
