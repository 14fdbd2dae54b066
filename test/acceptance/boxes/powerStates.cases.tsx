import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import * as powerApi from '@armrest/mobile/src/services/agent/api/power.api';
import * as infoApi from '@armrest/mobile/src/services/agent/api/info.api';
import { ConnectionPool } from '@armrest/mobile/src/services/agent/connectionPool';
import { screen, waitFor } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderAppWithTv } from '../../support/app/renderAppWithTv';
import { findEnabledButton, pressButton, pressButtons } from '../../support/app/userActions';
import { registerCleanup } from '../../support/cleanup';
import { seedPairedBox } from '../../support/phone/seedPhone';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function renderWithEverythingAsleep() {
  const app = await renderAppWithTv('Dashboard');
  await pressButton('Sleep');
  await screen.findByRole('switch', { checked: true });
  await pressButton('Put to sleep');
  await screen.findByText('Living room is asleep');
  await waitFor(() => expect(app.home.webOsTv.getState().power).toBe('off'));
  return app;
}

test('a cold start shows the sleeping box and its covers while no request completes', async () => {
  const { restartApp } = await renderPairedApp({
    prepareHome({ pc }) {
      const cacheDirectory = `${pc.profile.homeDirectory}/.local/share/Steam/appcache/librarycache`;
      const appId = getSimulatedAppId('Tidewalker');
      pc.machine.writeFile(`${cacheDirectory}/${appId}/library_600x900.jpg`, 'cover bytes');
    },
  });
  await screen.findByTestId('cover-Tidewalker', INCLUDING_HIDDEN);
  await pressButtons('Sleep', 'Put to sleep');
  await screen.findByText('Asleep');
  jest.spyOn(ConnectionPool.prototype, 'sendRequest').mockReturnValue(new Promise(jest.fn()));

  restartApp();

  expect(await screen.findByText('Living room is asleep')).toBeOnTheScreen();
  expect(await screen.findByTestId('cover-Tidewalker', INCLUDING_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('Turn on turns on the TV and the box, and starts no game', async () => {
  const { home } = await renderWithEverythingAsleep();

  await pressButton(/^Turn on with/);

  await screen.findByText('Living room is on');
  expect(home.webOsTv.getState()).toMatchObject({ power: 'on', inputId: 'HDMI_2' });
  expect(home.pc.steam.getRunningAppId()).toBeNull();
});

test('"Just watch TV" leaves the box asleep', async () => {
  const { home } = await renderWithEverythingAsleep();

  await pressButton(/^Just watch TV/);

  await waitFor(() => expect(home.webOsTv.getState().power).toBe('on'));
  expect(home.pc.power.state).toBe('asleep');
});

test('a reboot that the agent announces offers no way to wake the box', async () => {
  const { simulatedBox } = await renderPairedApp();
  await screen.findByText('Continue playing');
  simulatedBox.power.startupDelayMs = 3_600_000;

  simulatedBox.systemd.logind.requestPower('reboot');

  await screen.findByText('Living room is rebooting');
  expect(screen.queryByRole('button', { name: /^Turn on/ })).not.toBeOnTheScreen();
  await pressButton('Why is my TV black?');
  await screen.findByText('Waiting for the picture…');
  expect(screen.queryByRole('button', { name: /^Turn on/ })).not.toBeOnTheScreen();
});

test('Fleet puts an inactive box to sleep and turns it on', async () => {
  const { home } = await renderPairedApp({
    async prepareHome(home, phone) {
      await home.startBox(home.handheld);
      await seedPairedBox(phone, home.handheld, 'Deck');
    },
  });

  await pressButtons('Fleet', 'Put Living room to sleep', 'Put to sleep');
  await screen.findByText('1 asleep');
  expect([home.pc.power.state, home.handheld.power.state]).toEqual(['asleep', 'on']);
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Active.*Deck.*Online/);

  await pressButton('Turn on Living room');
  expect(await screen.findByText('Living room is on')).toBeOnTheScreen();
});

test('a delay leaves the TV on, and can be cancelled', async () => {
  const { home, user } = await renderAppWithTv('Dashboard');
  await pressButton('Sleep');
  await user.press(await screen.findByRole('radio', { name: /^After a while/ }));
  await screen.findByRole('switch', { checked: false });
  await user.press(screen.getByRole('tab', { name: '1 h' }));
  await pressButton('Sleep in 1 h');
  await screen.findByText('Sleeps in 1 h');

  await pressButton('Cancel sleep timer');

  await waitFor(() => expect(screen.queryByText('Sleeps in 1 h')).not.toBeOnTheScreen());
  expect(home.webOsTv.getState().power).toBe('on');
});

test('"after downloads" turns off the TV now and leaves the box on', async () => {
  const { home, user } = await renderAppWithTv('Dashboard');
  home.pc.steam.logDownloadRate();
  await pressButton('Sleep');
  await screen.findByText('Pauses the download');
  await user.press(screen.getByRole('radio', { name: /about 2\d min left/ }));
  await screen.findByRole('switch', { checked: true });

  await pressButton('Sleep after downloads');

  await screen.findByText('Sleeps after downloads');
  await waitFor(() => expect(home.webOsTv.getState().power).toBe('off'));
  expect(home.pc.power.state).toBe('on');
});

test('a timer that an inhibitor has blocked names that program', async () => {
  const { startSleepTimer } = powerApi;
  jest
    .spyOn(powerApi, 'startSleepTimer')
    .mockImplementation((client) => startSleepTimer(client, { trigger: 'delay', delayS: 1 }));
  const { simulatedBox, user } = await renderPairedApp();
  const readingTimer = setInterval(() => simulatedBox.hardware.advanceReadings(), 1000);
  registerCleanup(() => clearInterval(readingTimer));
  simulatedBox.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying saves' };

  await pressButton('Sleep');
  await user.press(await screen.findByRole('radio', { name: /^After a while/ }));
  await pressButton('Sleep in 30 min');

  expect(await screen.findByText(/Backup is keeping it on/)).toBeOnTheScreen();
});

test('an agent without timers offers only an immediate sleep', async () => {
  const { fetchAgentInfo } = infoApi;
  jest.spyOn(infoApi, 'fetchAgentInfo').mockImplementation(async (client) => ({
    ...(await fetchAgentInfo(client)),
    capabilities: [],
  }));
  await renderPairedApp();

  await pressButton('Sleep');

  await screen.findByText(/^A newer agent can also sleep later/);
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  expect(await findEnabledButton('Put to sleep')).toBeOnTheScreen();
});
