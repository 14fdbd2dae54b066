import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

/** The top of the screen, or a distance in pt from its bottom. */
export type ToastPosition = 'top' | number;

/** Registers a position, and returns the function that unregisters it. */
type RegisterPosition = (position: ToastPosition) => () => void;

export const RegisterToastPositionContext = createContext<RegisterPosition | null>(null);

interface Props {
  position: ToastPosition;
}

/** Moves toasts off controls that cannot scroll away, while this screen is focused. */
export function ToastPlacement({ position }: Props) {
  // The recovery screen has neither toasts nor a navigator.
  const registerPosition = use(RegisterToastPositionContext);
  return (
    registerPosition && <FocusedPlacement position={position} registerPosition={registerPosition} />
  );
}

function FocusedPlacement({
  position,
  registerPosition,
}: Props & { registerPosition: RegisterPosition }) {
  useFocusEffect(useCallback(() => registerPosition(position), [position, registerPosition]));
  return null;
}
