import { useTranslation } from 'react-i18next';
import type { LabeledAction } from '../../components/TextButton';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRootNavigation } from '../../hooks/useRootNavigation';

/** A toast's button that opens the error lines of the active box's `unit` above the current screen. */
export function useShowLogAction(unit: string): LabeledAction {
  const { t } = useTranslation();
  const boxId = useActiveBox().id;
  const { boxesStore } = useAppRuntime();
  const navigation = useRootNavigation();

  function openErrorLines(): void {
    // The user can have switched to another box while the request was pending.
    boxesStore.getState().activateBox(boxId);
    navigation.navigate('ErrorLines', { unit });
  }

  return { label: t('actions.showLog'), onPress: openErrorLines };
}
