import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { hasErrorCode } from '../services/agent/agentError';
import { describeLaunchError } from '../services/games/launch.service';
import { findPairingError } from '../services/polling/liveState';
import { isBoxDown } from '../services/polling/shutdown';
import type { LauncherTarget, LaunchTarget } from '../types/game.types';
import { useActiveBox } from './useActiveBox';
import { useAppRuntime } from './useAppRuntime';
import { useBoxStatus } from './useBoxStatus';
import { usePhoneNetworkFault } from './usePhoneNetworkFault';
import { useToastStore } from './useStores';
import { useToast } from './useToast';
import { useLinkedTv, useTvClient } from './useTvs';

// The agent can respond between the two taps of a double tap, so the lock outlasts the request.
const REPEAT_LOCK_MS = 3000;

interface LaunchOptions {
  /** Replaces the error toast when the box's allowlist rejects a launcher. */
  onNotAllowed?: (target: LauncherTarget) => void;
}

function getLockKey(target: LaunchTarget): string {
  return JSON.stringify(target);
}

/** Returns a stable function that starts a game, a launcher or a stream on the active box. */
export function useLaunch({ onNotAllowed }: LaunchOptions = {}): (target: LaunchTarget) => void {
  const { t } = useTranslation();
  const { playController } = useAppRuntime();
  const box = useActiveBox();
  const status = useBoxStatus(box.id);
  const networkFault = usePhoneNetworkFault({ isEnabled: isBoxDown(status) });
  const { showToast } = useToast();
  const hideToast = useToastStore((state) => state.hideToast);
  const lockDeadlinesRef = useRef(new Map<string, number>());
  // With the TV connected ahead of the tap, reading its state does not delay a launch.
  useTvClient(useLinkedTv()?.id);

  function reportFailure(error: unknown, target: LaunchTarget) {
    if (onNotAllowed && target.kind === 'launcher' && hasErrorCode(error, 'not_allowed')) {
      hideToast();
      onNotAllowed(target);
      return;
    }
    showToast('error', describeLaunchError(error, target));
  }

  const { mutate } = useMutation({
    async mutationFn(target: LaunchTarget) {
      const pairingError = findPairingError(status);
      if (pairingError) throw pairingError;
      if (!networkFault) return playController.playTarget({ boxId: box.id, target });
      showToast('error', t(`box.${networkFault}.title`));
      return 'cancelled';
    },
    onError: reportFailure,
    onSettled(result, _error, target) {
      const lockDeadlineMs = result === 'launched' ? performance.now() + REPEAT_LOCK_MS : 0;
      lockDeadlinesRef.current.set(getLockKey(target), lockDeadlineMs);
    },
  });

  return useCallback(
    (target) => {
      const lockKey = getLockKey(target);
      if (performance.now() < (lockDeadlinesRef.current.get(lockKey) ?? 0)) return;
      lockDeadlinesRef.current.set(lockKey, Infinity);
      Keyboard.dismiss();
      mutate(target);
    },
    [mutate],
  );
}
