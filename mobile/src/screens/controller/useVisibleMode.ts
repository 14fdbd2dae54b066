import { usePreferencesStore } from '../../hooks/useStores';

/** The selected mode. The gamepad does not fit beside the keyboard, so the trackpad replaces it. */
export function useVisibleMode(isKeyboardOpen: boolean) {
  const mode = usePreferencesStore((state) => state.controllerMode);
  return isKeyboardOpen && mode === 'gamepad' ? 'trackpad' : mode;
}
