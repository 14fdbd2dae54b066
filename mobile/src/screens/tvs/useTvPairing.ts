import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useTvsStore } from '../../hooks/useTvs';
import type { Tv, TvPairingStep, TvPairingTarget } from '../../services/tv/tv.types';

/**
 * Pairs and saves a TV, then calls `onPaired` or else leaves the screen. `tvId` names a saved TV that
 * is paired again.
 */
export function useTvPairing(tvId: string | undefined, onPaired?: (tv: Tv) => void) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const canConnect = useCanConnect();
  const { showToast } = useToast();
  const pairTv = useTvsStore((state) => state.pairTv);
  const hasBox = useBoxesStore((state) => state.activeBoxId !== null);
  const [step, setStep] = useState<TvPairingStep>({ name: 'connecting' });
  const abortControllerRef = useRef<AbortController>(null);

  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn: ({ target, signal }: { target: TvPairingTarget; signal: AbortSignal }) =>
      pairTv(target, { tvId, signal, onStep: setStep }),
  });

  // Closing the socket also removes the prompt from the TV.
  useEffect(() => () => abortControllerRef.current?.abort(), [canConnect]);

  function startPairing(target: TvPairingTarget) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    mutate(
      { target, signal: abortControllerRef.current.signal },
      {
        onSuccess({ tv, isNewTv }) {
          if (onPaired) {
            onPaired(tv);
            return;
          }
          const messageKey = isNewTv ? 'tv.pairing.added' : 'pairing.pairedAgain';
          showToast('success', t(messageKey, { name: tv.name }));
          if (!isNewTv) navigation.goBack();
          else if (hasBox) navigation.replace('TvDetails', { tvId: tv.id });
          else navigation.popTo('TvRemote', { tvId: tv.id });
        },
      },
    );
  }

  function cancelPairing() {
    abortControllerRef.current?.abort();
    reset();
  }

  return {
    target: variables?.target,
    step: isPending ? step : null,
    error,
    startPairing,
    cancelPairing,
  };
}
