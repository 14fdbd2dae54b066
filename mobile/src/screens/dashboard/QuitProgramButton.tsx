import type { NowPlaying } from '@armrest/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QuitProgramSheet } from './QuitProgramSheet';
import { useQuitProgram } from './useQuitProgram';

interface Props {
  program: NowPlaying;
  accessibilityLabel?: string;
}

export function QuitProgramButton({ program, accessibilityLabel }: Props) {
  const { t } = useTranslation();
  const quitMutation = useQuitProgram();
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
        <QuitProgramSheet
          program={program}
          onConfirm={quitMutation.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
