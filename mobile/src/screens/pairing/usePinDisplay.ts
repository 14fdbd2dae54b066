import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AgentTarget } from '../../services/agent/agentSocket';
import { requestPinDisplay } from '../../services/pairing/pairing.service';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';

/** Asks a box to show its PIN and QR code on the TV. */
export function usePinDisplay() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { showToast, showErrorToast } = useToast();
  const { mutate, reset, data } = useMutation({
    mutationFn: (target: AgentTarget) => requestPinDisplay(platform, target),
    onSuccess({ isShownOnScreen, retryAfterS }) {
      if (retryAfterS) showToast('error', t('pairing.showCode.tooSoon', { seconds: retryAfterS }));
      else if (isShownOnScreen) showToast('success', t('pairing.showCode.shown'));
    },
    onError: showErrorToast,
  });
  const isNotShown = data !== undefined && !data.isShownOnScreen && !data.retryAfterS;
  return {
    requestDisplay: mutate,
    notShownMessage: isNotShown ? t(`pairing.showCode.${data.notShownReason ?? 'unknown'}`) : null,
    clearResult: reset,
  };
}
