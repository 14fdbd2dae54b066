import type { GuestQrPayload } from '@armrest/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import { joinAsGuest } from '../../runtime/joinAsGuest';
import { pairBox, type PairingRequest } from '../../runtime/pairBox';
import { isConnectionError } from '../../services/agent/agentError';
import type { Box } from '../../types/box.types';

export interface SameBoxPrompt {
  boxes: Box[];
  /** `boxId` is undefined for a new box. */
  onChoose: (boxId: string | undefined) => void;
}

export type PairingState = ReturnType<typeof usePairing>;

/** Pairs, saves the box and leaves the Pairing screen. Leaving it earlier cancels the pairing. */
export function usePairing(expectedBoxId: string | undefined) {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const hasNetworkFault = usePhoneNetworkFault() !== null;
  const abortControllerRef = useRef<AbortController>(null);
  const [sameBoxPrompt, setSameBoxPrompt] = useState<SameBoxPrompt | null>(null);

  useFocusEffect(useCallback(() => () => abortControllerRef.current?.abort(), []));

  function promptForBoxId(boxes: Box[], signal: AbortSignal) {
    return new Promise<string | undefined>((resolve) => {
      signal.addEventListener('abort', () => resolve(undefined));
      setSameBoxPrompt({ boxes, onChoose: resolve });
    }).finally(() => setSameBoxPrompt(null));
  }

  const { mutate, reset, error, variables, isPending } = useMutation({
    async mutationFn(request: Pick<PairingRequest, 'target' | 'pin'>) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const { box, isNewBox } = await pairBox(runtime, {
        ...request,
        expectedBoxId,
        chooseBoxId: (boxes) => promptForBoxId(boxes, signal),
        signal,
      });
      if (signal.aborted) return;
      if (!isNewBox) showToast('success', t('pairing.pairedAgain', { name: box.name }));
      navigation.reset({ routes: [{ name: isNewBox ? 'NameBox' : 'BoxTabs' }] });
    },
  });

  // A started guest session replaces the navigator, so this navigates nowhere.
  const guestPairing = useMutation({
    mutationFn: (payload: GuestQrPayload) => joinAsGuest(runtime, payload),
  });

  // `PhoneNetworkNotice` states the cause of this error, which must not return when the notice goes.
  const hasRedundantError = hasNetworkFault && isConnectionError(error ?? guestPairing.error);
  const resetGuestPairing = guestPairing.reset;
  useEffect(() => {
    if (!hasRedundantError) return;
    reset();
    resetGuestPairing();
  }, [hasRedundantError, reset, resetGuestPairing]);

  function clearError() {
    if (!isPending) reset();
    if (!guestPairing.isPending) resetGuestPairing();
  }

  return {
    startPairing: mutate,
    startGuestPairing: guestPairing.mutate,
    isPairing: isPending || guestPairing.isPending,
    error: hasRedundantError ? null : error,
    guestError: hasRedundantError ? null : guestPairing.error,
    hasNetworkFault,
    lastTarget: variables?.target,
    sameBoxPrompt,
    clearError,
  };
}
