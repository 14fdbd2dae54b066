import type { NowPlaying } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors } from '../../theme';
import { useQuitProgram } from './useQuitProgram';

interface Props {
  program: NowPlaying;
  accessibilityLabel?: string;
}

export function QuitProgramButton({ program, accessibilityLabel }: Props) {
  const { t } = useTranslation();
  const quitMutation = useQuitProgram(program);
  const kind = program.launcherCommand === undefined ? 'game' : 'launcher';
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('games.quit.button')}
        accessibilityLabel={accessibilityLabel}
        variant="secondary"
        isCompact
        isLoading={quitMutation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="x-octagon"
          color={colors.danger}
          title={t('games.quit.title', { title: program.title })}
          message={t(`games.quit.message.${kind}`)}
          confirmLabel={t(`games.quit.confirm.${kind}`)}
          isDestructive
          onConfirm={() => quitMutation.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
