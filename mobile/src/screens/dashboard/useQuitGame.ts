import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { quitGame } from '../../services/agent/api/games.api';

export function useQuitGame(title: string) {
  const { t } = useTranslation();
  const { pollBox } = useAppRuntime();
  const boxId = useActiveBox().id;
  const client = useAgentClient();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: (appId: number) => quitGame(client, appId),
    async onSuccess() {
      showToast('success', t('games.quit.done', { title }));
      await pollBox(boxId);
    },
    onError: showErrorToast,
  });
}
