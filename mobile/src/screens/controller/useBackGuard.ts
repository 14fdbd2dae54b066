import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useToast } from '../../hooks/useToast';

const CONFIRMATION_TIMEOUT_MS = 2400;

/**
 * Android reads a thumb that slides in from the screen's edge as Back, so the focused screen
 * leaves only on a second Back. `onLeave` replaces the navigator's own handling and must be stable.
 */
export function useBackGuard(onLeave?: () => void): void {
  const { t } = useTranslation();
  const { showToast } = useToast();

  useFocusEffect(
    useCallback(() => {
      let warnedAtMs = -Infinity;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (performance.now() - warnedAtMs < CONFIRMATION_TIMEOUT_MS) {
          onLeave?.();
          return onLeave !== undefined;
        }
        warnedAtMs = performance.now();
        showToast('info', t('controller.backAgain'));
        return true;
      });
      return () => subscription.remove();
    }, [onLeave, showToast, t]),
  );
}
