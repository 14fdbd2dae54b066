import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CopyableCommand } from '../../components/CopyableCommand';
import { EqualColumns } from '../../components/EqualColumns';
import { Sheet } from '../../components/Sheet';
import { SheetSummary } from '../../components/SheetSummary';
import { buildAllowCommand } from '../../services/launchers/commandText';
import { findCommandError } from '../../services/launchers/validateLauncher';
import { colors } from '../../theme';
import type { LauncherTarget } from '../../types/game.types';

interface Props {
  target: LauncherTarget;
  onRetry: () => void;
  onEdit: () => void;
  onClose: () => void;
}

export function NotAllowedSheet({ target, onRetry, onEdit, onClose }: Props) {
  const { t } = useTranslation();
  // Versions before 1.2.0 saved commands that `armrest-agent allow` rejects.
  const commandError = findCommandError(target.command);
  if (commandError !== undefined) {
    return (
      <ConfirmSheet
        icon="edit-2"
        color={colors.caution}
        title={t('launchers.invalidTitle', { name: target.name })}
        message={commandError}
        confirmLabel={t('launchers.editTitle')}
        onConfirm={onEdit}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <SheetSummary
        icon="lock"
        color={colors.caution}
        title={t('launchers.notAllowed.title', { name: target.name })}
        message={t('launchers.notAllowed.message')}
      />
      <CopyableCommand command={buildAllowCommand(target.command)} />
      <EqualColumns>
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
        <Button label={t('common.retry')} onPress={onRetry} />
      </EqualColumns>
    </Sheet>
  );
}
