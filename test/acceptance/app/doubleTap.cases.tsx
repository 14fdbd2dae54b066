import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { renderController } from '../../support/app/renderController';
import { findEnabledButton, pressButton } from '../../support/app/userActions';

const TAP_INTERVAL_MS = 150;

let timestamp = 0;

/** Taps one position in quick succession, while each named button in turn is shown there. */
async function tapOnePosition(...buttonNames: string[]) {
  timestamp += 60_000;
  for (const name of buttonNames) {
    timestamp += TAP_INTERVAL_MS;
    const nativeEvent = { pageX: 180, pageY: 500, timestamp };
    const event = { nativeEvent, persist: jest.fn(), currentTarget: { measure: jest.fn() } };
    const button = await findEnabledButton(name);
    fireEvent(button, 'responderGrant', event);
    fireEvent(button, 'responderRelease', event);
  }
}

test('the second tap does not answer the second confirmation', async () => {
  await renderPairedApp({ initialTab: 'Actions' });
  await pressButton('Reboot');

  await tapOnePosition('Continue', 'Yes, reboot');

  expect(screen.getByRole('button', { name: 'Yes, reboot' })).toBeOnTheScreen();
});

test('the second tap does not open the large pad again', async () => {
  await renderController();
  await pressButton('Large pad');

  await tapOnePosition('Exit large pad', 'Large pad');

  await pressButton('Diagnostics');
  await pressButton('Go back');
  expect(screen.getByRole('tab', { name: 'Gamepad' })).toBeOnTheScreen();
});

test('the PIN keypad accepts every quick tap', async () => {
  await renderApp();
  await pressButton('Enter PIN');

  await tapOnePosition('1', '1', '1', '1', '1', '1');

  expect(await screen.findByText('Incorrect PIN')).toBeOnTheScreen();
});
