import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { colors } from '../../theme';

interface Props {
  /** Absent for a guest, whose code cannot be typed. */
  onEnterPin?: () => void;
  onOpenSettings: () => void;
}

export function CameraDeniedState({ onEnterPin, onOpenSettings }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="camera-off"
      color={colors.caution}
      title={t('pairing.qr.deniedTitle')}
      message={t('pairing.qr.deniedMessage')}
    >
      {onEnterPin && (
        <Button label={t('pairing.qr.enterPinInstead')} icon="hash" onPress={onEnterPin} />
      )}
      <Button label={t('common.openSystemSettings')} variant="secondary" onPress={onOpenSettings} />
    </EmptyState>
  );
}
