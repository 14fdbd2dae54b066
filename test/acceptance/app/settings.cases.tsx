import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { renderPairedApp } from '../../support/app/renderApp';

async function openSettings({ user }) {
  await user.press(await screen.findByRole('button', { name: 'Settings' }));
  await screen.findByRole('heading', { name: 'Settings' });
}

async function renderSettings() {
  const app = await renderPairedApp();
  await openSettings(app);
  jest.mocked(impactAsync).mockClear();
  return app;
}

test('a press gives a haptic by default', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: 'Go back' }));

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a press gives no haptic once Haptics is off', async () => {
  const { user } = await renderSettings();
  await user.press(screen.getByRole('switch', { name: 'Haptics' }));
  await screen.findByRole('switch', { name: 'Haptics', checked: false });
  jest.mocked(impactAsync).mockClear();

  await user.press(screen.getByRole('button', { name: 'Go back' }));

  expect(impactAsync).not.toHaveBeenCalled();
});

test('the polling interval stops at 1 s', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: 'Refresh more often' }));

  await screen.findByText('1 s');
  expect(screen.getByRole('button', { name: 'Refresh more often' })).toBeDisabled();
});

test('the polling interval persists across a restart', async () => {
  const app = await renderSettings();
  await app.user.press(screen.getByRole('button', { name: 'Refresh less often' }));
  await screen.findByText('3 s');

  app.restartApp();
  await openSettings(app);

  expect(screen.getByText('3 s')).toBeOnTheScreen();
});

test('the Fleet row counts the boxes by status, as Fleet does', async () => {
  const { simulatedBox } = await renderSettings();

  simulatedBox.revokeAllDevices();

  expect(await screen.findByText('1 revoked')).toBeOnTheScreen();
});

test('About shows the version and the source notice', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: /^Armrest 1/ }));

  expect(await screen.findByText(/^Version 1\./)).toBeOnTheScreen();
  expect(screen.getByText(/Anyone may compile this app/)).toBeOnTheScreen();
});
