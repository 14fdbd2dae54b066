import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors } from '../../theme';

interface Props {
  hasUnsavedChanges: boolean;
}

/** Asks before the back button or the back gesture closes the screen. */
export function DiscardChangesGuard({ hasUnsavedChanges }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      icon="edit-2"
      color={colors.danger}
      title={t('launchers.discard.title')}
      message={t('launchers.discard.message')}
      confirmLabel={t('launchers.discard.confirm')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
