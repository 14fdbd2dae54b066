import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgentError, hasErrorCode } from '../services/agent/agentError';
import type { AgentTarget } from '../services/agent/agentSocket';
import { pairWithAgent } from '../services/pairing/pairing.service';
import { describeError } from '../utils/describeError';
import { usePlatform } from './useAppRuntime';
import { useRootNavigation } from './useRootNavigation';
import { useBoxesStore } from './useStores';
import { useToast } from './useToast';

/** Pairs, saves the box and leaves the Pairing screen. */
export function usePairing() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const savePairedAgent = useBoxesStore((state) => state.savePairedAgent);
  const [remainingLockSeconds, setRemainingLockSeconds] = useState(0);

  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: async ({ target, pin }: { target: AgentTarget; pin: string }) =>
      savePairedAgent(await pairWithAgent(platform, target, pin)),
    onSuccess({ box, isNewBox }) {
      if (!isNewBox) showToast('success', t('pairing.pairedAgain', { name: box.name }));
      navigation.reset({ routes: [{ name: isNewBox ? 'NameBox' : 'BoxTabs' }] });
    },
    onError(failure) {
      if (hasErrorCode(failure, 'pairing_locked')) {
        setRemainingLockSeconds(Math.ceil(failure.retryAfterS ?? 0));
      }
    },
  });

  useEffect(() => {
    if (remainingLockSeconds <= 0) return;
    const timer = setTimeout(() => setRemainingLockSeconds(remainingLockSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingLockSeconds]);

  function getErrorMessage(): string | null {
    if (remainingLockSeconds > 0)
      return t('errors.pairing_locked', { seconds: remainingLockSeconds });
    if (error === null || hasErrorCode(error, 'pairing_locked')) return null;
    if (hasErrorCode(error, 'fingerprint_mismatch')) return t('pairing.fingerprintMismatch');
    return error instanceof AgentError ? describeError(error) : t('pairing.saveFailed');
  }

  function clearError() {
    setRemainingLockSeconds(0);
    if (!isPending) reset();
  }

  return {
    startPairing: mutate,
    isPairing: isPending,
    isLocked: remainingLockSeconds > 0,
    errorMessage: getErrorMessage(),
    clearError,
  };
}
