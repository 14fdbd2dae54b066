import type { Game } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAgentClient } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/agent/agentError';
import { fetchGameDetails, requestUninstall } from '../../services/agent/api/storage.api';

export function useGameDetails(appId: number, isEnabled: boolean) {
  return useAgentQuery(`gameDetails:${appId}`, (client) => fetchGameDetails(client, appId), {
    isEnabled,
  });
}

/** Opens Steam's own confirmation on the TV, and offers the controller to answer it. */
export function useUninstallRequest({ appId, name }: Game, onSettled: () => void) {
  const { t } = useTranslation();
  const client = useAgentClient();
  const navigation = useRootNavigation();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: () => requestUninstall(client, appId),
    onSuccess() {
      showToast('info', t('games.uninstall.confirmOnTv', { name }), {
        label: t('tabs.Controller'),
        onPress: () => navigation.popTo('BoxTabs', { screen: 'Controller' }),
      });
    },
    onError(error) {
      if (hasErrorCode(error, 'command_failed'))
        showToast('error', t('games.uninstall.needsSteam'));
      else showErrorToast(error);
    },
    onSettled,
  });
}
