import { screen, userEvent } from '@testing-library/react-native';

/** Many buttons are disabled until their device has connected. */
export function findEnabledButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findEnabledButton(name));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await pressButton(digit);
}
