import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AgentError, hasErrorCode } from '../services/agent/agentError';
import { describeLaunchError, requestLaunch } from '../services/games/launch.service';
import type { LauncherTarget, LaunchTarget } from '../types/game.types';
import { useActiveBox, useAgentClient } from './useActiveBox';
import { useBoxStatus } from './useBoxStatus';
import { useToastStore } from './useStores';
import { useToast } from './useToast';

// The agent can answer between the two taps of a double tap, so the lock outlasts the request.
const REPEAT_LOCK_MS = 3000;

interface LaunchOptions {
  /** Replaces the error toast when the box's allowlist refuses a launcher. */
  onNotAllowed?: (target: LauncherTarget) => void;
}

function getLockKey(target: LaunchTarget): string {
  return JSON.stringify(target);
}

/** Returns a stable function that starts a game, a launcher or a stream on the active box. */
export function useLaunch({ onNotAllowed }: LaunchOptions = {}): (target: LaunchTarget) => void {
  const { t } = useTranslation();
  const client = useAgentClient();
  const status = useBoxStatus(useActiveBox().id);
  const { showToast } = useToast();
  const hideToast = useToastStore((state) => state.hideToast);
  const lockDeadlinesRef = useRef(new Map<string, number>());

  const { mutate } = useMutation({
    async mutationFn(target: LaunchTarget) {
      if (status === 'unreachable' || status === 'revoked') {
        const errorCode = status === 'revoked' ? 'unauthorized' : 'unreachable';
        throw new AgentError(errorCode, `Launch was not sent: status=${status}`);
      }
      showToast('launch', t(`games.launch.started.${target.kind}`, { name: target.name }));
      await requestLaunch(client, target);
    },
    onSuccess(_result, target) {
      lockDeadlinesRef.current.set(getLockKey(target), performance.now() + REPEAT_LOCK_MS);
    },
    onError(error, target) {
      lockDeadlinesRef.current.delete(getLockKey(target));
      if (onNotAllowed && target.kind === 'launcher' && hasErrorCode(error, 'not_allowed')) {
        hideToast();
        onNotAllowed(target);
        return;
      }
      showToast('error', describeLaunchError(error, target));
    },
  });

  return useCallback(
    (target) => {
      const lockKey = getLockKey(target);
      if (performance.now() < (lockDeadlinesRef.current.get(lockKey) ?? 0)) return;
      lockDeadlinesRef.current.set(lockKey, Infinity);
      // After a search, the keyboard would cover the toast.
      Keyboard.dismiss();
      mutate(target);
    },
    [mutate],
  );
}
