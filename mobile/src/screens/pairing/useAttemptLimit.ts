import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { AgentTarget } from '../../services/agent/agentSocket';
import { findAttemptLimit } from '../../store/pinAttemptsStore';

const CLOCK_INTERVAL_MS = 250;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The countdown of `target`'s lock, and whether its next incorrect PIN disables pairing. */
export function useAttemptLimit(target: AgentTarget | undefined) {
  const { t } = useTranslation();
  const { platform, pinAttemptsStore } = useAppRuntime();
  const limit = useStore(pinAttemptsStore, (state) => target && findAttemptLimit(state, target));
  const { lock, isLastAttempt = false } = limit ?? {};

  // The countdown reads the clock, because timers stop while the app is in the background.
  const remainingS = useSyncExternalStore(subscribeToClock, () => {
    if (!lock) return 0;
    const elapsedS = Math.floor(Math.abs(platform.getTimeMs() - lock.startedAtMs) / 1000);
    return Math.max(Math.ceil(lock.durationS) - elapsedS, 0);
  });
  const isLocked = remainingS > 0;

  // A lock is announced once, and not at each second of its countdown.
  useAnnouncement(isLocked ? t('pairing.locked') : null);

  return {
    lockMessage: isLocked ? t('errors.pairing_locked', { seconds: remainingS }) : null,
    isLastAttempt,
  };
}
