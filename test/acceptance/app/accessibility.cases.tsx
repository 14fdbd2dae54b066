import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import {
  enterPin,
  findEnabledButton,
  pressButton,
  pressButtons,
} from '../../support/app/userActions';

async function renderConfirmation() {
  await renderPairedApp({ initialTab: 'Actions' });
  await pressButton('Power off');
  await findEnabledButton('Continue');
}

test('a sheet hides the screen behind it from screen readers', async () => {
  await renderConfirmation();

  expect(screen.queryByRole('button', { name: 'Reboot' })).toBeNull();
});

test('a sheet closes the keyboard that would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderConfirmation();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('announces the second confirmation', async () => {
  await renderPairedApp({ initialTab: 'Actions' });

  await pressButtons('Power off', 'Continue');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Really power off Living room?',
  );
});

test('announces a rejected PIN', async () => {
  await renderApp();
  await pressButton('Enter PIN');

  await enterPin('111111');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Incorrect PIN'),
  );
});
