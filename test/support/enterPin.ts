import { screen, type userEvent } from '@testing-library/react-native';

export async function enterPin(
  user: ReturnType<typeof userEvent.setup>,
  pin: string,
): Promise<void> {
  for (const digit of pin)
    await user.press(await screen.findByRole('button', { name: digit, disabled: false }));
}
