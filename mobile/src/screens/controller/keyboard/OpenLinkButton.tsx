import { webLinkSchema } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAgentClient } from '../../../hooks/useActiveBox';
import { useToast } from '../../../hooks/useToast';
import { openLink } from '../../../services/agent/api/links.api';
import { useAvailableKeys, useKeyboardDraft, useRemoteKeyboard } from './useRemoteKeyboard';

/** Renders only while the draft is one visible web link, and the agent is new enough to open it. */
export function OpenLinkButton() {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const client = useAgentClient();
  const keyboard = useRemoteKeyboard();
  const url = useKeyboardDraft(({ text, isHidden }) =>
    isHidden ? undefined : webLinkSchema.safeParse(text).data,
  );
  const canOpenLinks = useAvailableKeys() === 'all';

  const openMutation = useMutation({
    mutationFn: (openedUrl: string) => openLink(client, openedUrl),
    onSuccess(_result, openedUrl) {
      showToast('launch', t('controller.keyboard.openingLink'));
      if (keyboard.draftStore.getState().text.trim() === openedUrl) keyboard.changeText('');
    },
    onError: (error) => showErrorToast(error),
  });

  if (url === undefined || !canOpenLinks) return null;
  return (
    <Button
      label={t('controller.keyboard.openLink')}
      icon="external-link"
      variant="secondary"
      isCompact
      isLoading={openMutation.isPending}
      onPress={() => openMutation.mutate(url)}
    />
  );
}
