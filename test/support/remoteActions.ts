import { screen, type userEvent } from '@testing-library/react-native';

/** Remote keys are disabled until their device has connected. */
export function findEnabledButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

/** Presses each button once it is enabled. */
export async function pressButtons(
  user: ReturnType<typeof userEvent.setup>,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await user.press(await findEnabledButton(name));
}
