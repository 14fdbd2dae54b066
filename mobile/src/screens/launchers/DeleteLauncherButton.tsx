import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../theme';

interface Props {
  name: string;
  onDelete: () => void;
}

export function DeleteLauncherButton({ name, onDelete }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('common.deleteItem', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="trash-2"
          color={colors.danger}
          title={t('launchers.delete.title', { name })}
          message={t('launchers.delete.message')}
          confirmLabel={t('launchers.delete.confirm')}
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
