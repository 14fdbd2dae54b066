import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { recordAgentRequests, stubAgentResponse } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { openTab, pressButton } from '../../support/app/userActions';

async function renderLaunchers() {
  const app = await renderPairedApp({ initialTab: 'Games' });
  await openTab('Launchers');
  return app;
}

async function renderEditor(label = '', command = '') {
  const app = await renderLaunchers();
  await pressButton('Add launcher');
  await app.user.paste(await screen.findByLabelText('Name'), label);
  await app.user.paste(screen.getByLabelText('Command'), command);
  return app;
}

async function renderSavedLauncher(command = 'retroarch') {
  const app = await renderEditor('Emulator', command);
  await pressButton('Save');
  return app;
}

test('an edit replaces the launcher and persists across a restart', async () => {
  const { user, restartApp } = await renderSavedLauncher();
  await pressButton('Edit Emulator');
  await user.paste(await screen.findByDisplayValue('Emulator'), "Zoë's arcade");
  await pressButton('Save');
  await screen.findByRole('button', { name: "Zoë's arcade" });

  restartApp();
  await openTab('Games');
  await openTab('Launchers');

  expect(await screen.findByRole('button', { name: "Zoë's arcade" })).toBeOnTheScreen();
  expect(screen.queryByText('Emulator')).not.toBeOnTheScreen();
});

test('a tap starts an allowed launcher', async () => {
  const { simulatedBox } = await renderSavedLauncher();

  await pressButton('Emulator');

  await waitFor(() => expect(simulatedBox.steam.getRunningAppId()).not.toBeNull());
});

test('a rejected launcher offers its quoted allow command to copy', async () => {
  await renderSavedLauncher('retroarch --menu');
  await pressButton('Emulator');

  await pressButton(/^Copy armrest-agent allow/);

  expect(setStringAsync).toHaveBeenCalledWith("armrest-agent allow 'retroarch --menu'");
});

test('"Retry" sends a rejected launcher again', async () => {
  await renderSavedLauncher('retroarch --menu');
  const getRunRequests = recordAgentRequests('/v1/launchers/run');
  await pressButton('Emulator');

  await pressButton('Retry');

  await waitFor(() => expect(getRunRequests()).toHaveLength(2));
});

test('a launcher whose program is not installed shows an error', async () => {
  await renderSavedLauncher('lutris');

  await pressButton('Emulator');

  expect(
    await screen.findByText("The program for Emulator isn't installed on the box."),
  ).toBeOnTheScreen();
});

test('a suggestion fills both fields, and the next one replaces them', async () => {
  const { user } = await renderEditor();

  await user.press(await screen.findByRole('radio', { name: /RetroArch/ }));
  await user.press(screen.getByRole('radio', { name: /Kodi/ }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kodi');
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('flatpak run tv.kodi.Kodi');
});

test('a suggestion keeps a typed name', async () => {
  const { user } = await renderEditor('Films');

  await user.press(await screen.findByRole('radio', { name: /Kodi/ }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Films');
});

test('the command field has no autocorrection or capitalization', async () => {
  await renderEditor();

  expect(screen.getByLabelText('Command').props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});

test('an empty form shows an error at each field', async () => {
  await renderEditor();

  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a command.')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the typed text', async () => {
  const { home } = await renderEditor('Emulator', 'retroarch');
  home.conditions.setState({ isDatabaseFailing: true });

  await pressButton('Save');

  expect(await screen.findByText(/^This change couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('retroarch');
});

test('going back discards typed text only after a confirmation', async () => {
  await renderEditor('Emulator');

  await pressButton('Go back');
  await pressButton('Discard');

  await screen.findByText('Ready to add');
  expect(screen.queryByText('Emulator')).not.toBeOnTheScreen();
});

test('one tap adds a program that the box already has', async () => {
  await renderLaunchers();

  await pressButton('Add Kodi');

  expect(await screen.findByRole('button', { name: 'Edit Kodi' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Kodi' })).not.toBeOnTheScreen();
});

test('programs that cannot be listed are shown as unknown, not as none', async () => {
  stubAgentResponse('/v1/launchers', { launchers: 'none' });

  await renderLaunchers();

  expect(await screen.findByText("Can't list the box's programs")).toBeOnTheScreen();
});

test('an unavailable box has only its banner above Add launcher', async () => {
  const { home } = await renderLaunchers();

  home.conditions.setState({ isOffline: true });

  await screen.findByText('Connect to your home network');
  expect(screen.queryByText("Can't list the box's programs")).not.toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add launcher' })).toBeOnTheScreen();
});

test('one search finds a game, a saved launcher and a program to add', async () => {
  const { user } = await renderEditor('Moon emulator', 'retroarch');
  await pressButton('Save');

  await user.paste(await screen.findByLabelText('Search games and launchers'), 'moon');

  expect(await screen.findByRole('button', { name: 'Moonlit Caravan' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Moon emulator' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add Moonlight' })).toBeOnTheScreen();
});
