import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgentError, hasErrorCode } from '../../services/agent/agentError';
import type { AgentTarget } from '../../services/agent/agentSocket';
import { pairWithAgent } from '../../services/pairing/pairing.service';
import { describeError } from '../../services/agent/describeError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';

/** Pairs, saves the box and leaves the Pairing screen. */
export function usePairing() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const savePairedAgent = useBoxesStore((state) => state.savePairedAgent);
  const [remainingLockSeconds, setRemainingLockSeconds] = useState(0);
  const lockEndMsRef = useRef(0);

  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: async ({ target, pin }: { target: AgentTarget; pin: string }) =>
      savePairedAgent(await pairWithAgent(platform, target, pin)),
    onSuccess({ box, isNewBox }) {
      if (!isNewBox) showToast('success', t('pairing.pairedAgain', { name: box.name }));
      navigation.reset({ routes: [{ name: isNewBox ? 'NameBox' : 'BoxTabs' }] });
    },
    onError(failure) {
      if (hasErrorCode(failure, 'pairing_locked')) {
        const lockSeconds = Math.ceil(failure.retryAfterS ?? 0);
        lockEndMsRef.current = platform.getTimeMs() + lockSeconds * 1000;
        setRemainingLockSeconds(lockSeconds);
      }
    },
  });

  useEffect(() => {
    if (remainingLockSeconds <= 0) return;
    const timer = setTimeout(() => {
      // Timers stop in the background, while the box's lock runs on.
      const secondsByClock = Math.ceil((lockEndMsRef.current - platform.getTimeMs()) / 1000);
      setRemainingLockSeconds(Math.min(remainingLockSeconds - 1, secondsByClock));
    }, 1000);
    return () => clearTimeout(timer);
  }, [platform, remainingLockSeconds]);

  function describeFailure(failure: Error): string {
    if (hasErrorCode(failure, 'fingerprint_mismatch')) return t('pairing.fingerprintMismatch');
    return failure instanceof AgentError ? describeError(failure) : t('pairing.saveFailed');
  }

  // A lock is announced once, and not at each second of its countdown.
  useAnnouncement(error && describeFailure(error));

  function getErrorMessage(): string | null {
    if (remainingLockSeconds > 0) {
      return t('errors.pairing_locked', { seconds: remainingLockSeconds });
    }
    return error === null || hasErrorCode(error, 'pairing_locked') ? null : describeFailure(error);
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
