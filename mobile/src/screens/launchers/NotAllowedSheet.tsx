import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CopyableCommand } from '../../components/CopyableCommand';
import { EqualColumns } from '../../components/EqualColumns';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { buildAllowCommand } from '../../services/launchers/allowCommand';
import { colors } from '../../theme';
import type { LauncherTarget } from '../../types/game.types';

interface Props {
  target: LauncherTarget;
  onRetry: () => void;
  onClose: () => void;
}

export function NotAllowedSheet({ target, onRetry, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <IconTile icon="shield" color={colors.caution} />
      <AppText role="heading" variant="heading">
        {t('launchers.notAllowed.title', { name: target.name })}
      </AppText>
      <AppText color={colors.textSecondary}>{t('launchers.notAllowed.message')}</AppText>
      <CopyableCommand command={buildAllowCommand(target.command)} />
      <AppText variant="secondary">{t('launchers.notAllowed.note')}</AppText>
      <EqualColumns>
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EqualColumns>
    </Sheet>
  );
}
