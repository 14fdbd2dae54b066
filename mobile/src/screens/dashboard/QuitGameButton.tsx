import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors } from '../../theme';
import { useQuitGame } from './useQuitGame';

interface Props {
  appId: number;
  title: string;
}

export function QuitGameButton({ appId, title }: Props) {
  const { t } = useTranslation();
  const quitMutation = useQuitGame(title);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('games.quit.button')}
        variant="secondary"
        isCompact
        isLoading={quitMutation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="x-octagon"
          color={colors.danger}
          title={t('games.quit.title', { title })}
          message={t('games.quit.message')}
          confirmLabel={t('games.quit.confirm')}
          isDestructive
          onConfirm={() => quitMutation.mutate(appId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
