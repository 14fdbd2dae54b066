import { BoxTabsNavigator } from '@armrest/mobile/src/navigation/BoxTabsNavigator';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderLogs } from '../../support/app/renderLogs';
import { seedPairedBox } from '../../support/phone/seedPhone';
import { seedWatchedUnits } from '../../support/phone/seedWatchedUnits';

const SDDM_UNIT = 'system/sddm.service';
const SUNSHINE_UNIT = 'user/sunshine.service';
const SUNSHINE_ERROR = 'Could not open encoder: no usable device';
const SUNSHINE_WARNING = 'Display HDMI-A-1 not ready, retrying';
const SUNSHINE_INFO = 'Configuration loaded';
const SDDM_INFO = 'Logind interface found';

function navigateToLogs(params) {
  const { navigation } = screen.UNSAFE_getByType(BoxTabsNavigator).props;
  navigation.navigate('BoxTabs', { screen: 'Logs', params });
}

test('a Dashboard row opens the log of its unit', async () => {
  const { user } = await renderPairedApp();

  await user.press(await screen.findByRole('button', { name: 'sddm' }));

  expect(await screen.findByText(SDDM_INFO)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'sddm' })).toBeChecked();
});

test('the picker replaces the lines with those of another unit', async () => {
  const { user } = await renderLogs([SUNSHINE_UNIT, SDDM_UNIT]);
  await screen.findByText(SUNSHINE_INFO);

  await user.press(screen.getByRole('radio', { name: 'sddm' }));

  expect(await screen.findByText(SDDM_INFO)).toBeOnTheScreen();
  expect(screen.queryByText(SUNSHINE_INFO)).toBeNull();
});

test('filters the loaded lines', async () => {
  const { user } = await renderLogs([SUNSHINE_UNIT]);

  await user.paste(await screen.findByPlaceholderText('Filter 8 lines'), 'ENCODER');

  expect(await screen.findByText('2 of 8 loaded lines')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUNSHINE_ERROR })).toHaveTextContent(/· error/);
  expect(screen.queryByText(SUNSHINE_INFO)).toBeNull();
});

test('a press on a line copies its message', async () => {
  const { user } = await renderLogs([SUNSHINE_UNIT]);

  await user.press(await screen.findByText(SUNSHINE_ERROR));

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith(SUNSHINE_ERROR);
});

test('shows "No entries" for an empty log', async () => {
  await renderLogs(['system/sshd.service']);

  expect(await screen.findByText('No entries')).toBeOnTheScreen();
});

test('reports missing journal permission with its fix, until it is granted', async () => {
  const { simulatedBox, user } = await renderLogs([SDDM_UNIT], (systemd) =>
    systemd.setJournalAccessDenied(true),
  );
  await screen.findByText('No permission to read this log');
  expect(screen.getByRole('button', { name: 'Copy armrest-agent setup' })).toBeOnTheScreen();

  simulatedBox.systemd.setJournalAccessDenied(false);
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(SDDM_INFO)).toBeOnTheScreen();
});

test('keeps the loaded lines while the phone is offline', async () => {
  const { home } = await renderLogs([SUNSHINE_UNIT]);
  await screen.findByText(SUNSHINE_ERROR);

  home.conditions.setState({ isOffline: true });

  expect(await screen.findByText('Connect to your home network')).toBeOnTheScreen();
  expect(screen.getByText(SUNSHINE_ERROR)).toBeOnTheScreen();
});

test('leads to the editor when no service is watched', async () => {
  const { user } = await renderLogs([]);

  await user.press(await screen.findByRole('button', { name: 'Choose services' }));

  expect(await screen.findByText(/^0 of 20 watched/)).toBeOnTheScreen();
});

test('the errors-only switch keeps warnings and worse', async () => {
  const { user } = await renderLogs([SUNSHINE_UNIT]);
  await screen.findByText(SUNSHINE_INFO);

  await user.press(screen.getByRole('switch', { name: 'Warnings and errors only' }));

  await screen.findByText(SUNSHINE_WARNING);
  expect(screen.queryByText(SUNSHINE_INFO)).toBeNull();
});

test('repeats a refresh that a switch to another app has cancelled', async () => {
  const { simulatedBox, user } = await renderLogs([SUNSHINE_UNIT]);
  await screen.findByText(SUNSHINE_INFO);
  simulatedBox.systemd.setProgramHung('journalctl', true);
  await user.press(screen.getByRole('button', { name: 'Refresh' }));
  setAppState('background');
  await screen.findByText("The box's answer didn't arrive. Try again.");
  simulatedBox.systemd.setProgramHung('journalctl', false);
  simulatedBox.systemd.appendJournalLines(SUNSHINE_UNIT, ['Client connected']);

  setAppState('active');

  expect(await screen.findByText('Client connected')).toBeOnTheScreen();
});

test('requests the log of a linked unit only once it is watched', async () => {
  const listLogRequests = recordAgentRequests('/v1/logs');
  const { user } = await renderLogs([]);

  navigateToLogs({ unit: SUNSHINE_UNIT });

  await screen.findByText("sunshine isn't watched");
  expect(listLogRequests()).toEqual([]);

  await user.press(screen.getByRole('button', { name: 'Watch this service' }));

  expect(await screen.findByText(SUNSHINE_ERROR)).toBeOnTheScreen();
});

describe('shows no unit of the previous box', () => {
  async function openFleetFromHandheldLog() {
    const { user } = await renderPairedApp({
      async prepareHome(home, phone) {
        await seedWatchedUnits(phone, [SDDM_UNIT]);
        await home.startBox(home.handheld);
        await seedPairedBox(phone, home.handheld, 'Steam Deck');
        await seedWatchedUnits(phone, [SUNSHINE_UNIT]);
      },
    });
    await user.press(await screen.findByRole('button', { name: 'sunshine' }));
    await screen.findByText(SUNSHINE_ERROR);
    await user.press(screen.getByRole('button', { name: 'Fleet' }));
    return user;
  }

  test('after a switch', async () => {
    const user = await openFleetFromHandheldLog();

    await user.press(await screen.findByText('Living room'));
    await user.press(await screen.findByRole('tab', { name: 'Logs' }));

    expect(screen.queryAllByText(/sunshine/)).toHaveLength(0);
    expect(await screen.findByText(SDDM_INFO)).toBeOnTheScreen();
  });

  test('after its deletion', async () => {
    const user = await openFleetFromHandheldLog();

    await user.press(await screen.findByRole('button', { name: 'Delete Steam Deck' }));
    await user.press(await screen.findByRole('button', { name: 'Delete box' }));
    await waitFor(() => expect(screen.queryAllByText('Steam Deck').length).toBe(0));
    await user.press(screen.getByRole('button', { name: 'Go back' }));
    await user.press(await screen.findByRole('tab', { name: 'Logs' }));

    expect(screen.queryAllByText(/sunshine/)).toHaveLength(0);
    expect(await screen.findByText(SDDM_INFO)).toBeOnTheScreen();
  });
});
