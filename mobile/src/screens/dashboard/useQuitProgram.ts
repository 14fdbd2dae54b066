import type { NowPlaying } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { pollAfterChange } from '../../runtime/boxPoller';
import { quitProgram } from '../../services/games/runningPrograms';

export function useQuitProgram() {
  const { t } = useTranslation();
  const { pollBox } = useAppRuntime();
  const boxId = useActiveBox().id;
  const client = useAgentClient();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: (program: NowPlaying) => quitProgram(client, program),
    async onSuccess(_result, program) {
      showToast('success', t('games.quit.done', { title: program.title }));
      await pollAfterChange(pollBox, boxId);
    },
    onError: showErrorToast,
  });
}
