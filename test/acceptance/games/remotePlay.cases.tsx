import { getSimulatedAppId, REMOTE_HOSTS } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests, stubAgentResponse } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { openTab, pressButton } from '../../support/app/userActions';

const APP_ID = getSimulatedAppId('Iron Monsoon');

async function renderHostList(prepareHome) {
  const app = await renderPairedApp({ initialTab: 'Games', prepareHome });
  await openTab('Remote Play');
  return app;
}

async function renderOnlineHost(prepareHome) {
  const app = await renderHostList(prepareHome);
  await pressButton(/study-pc/);
  await screen.findByText('Stream to Living room');
  return app;
}

test('an offline host is disabled', async () => {
  await renderHostList();

  const row = await screen.findByRole('button', { name: /work-laptop/ });

  expect(row).toBeDisabled();
  expect(row).toHaveTextContent(/Offline · 2 games/);
});

test("a tap on an online host's game starts the stream", async () => {
  const { simulatedBox } = await renderOnlineHost();
  const getStreamRequests = recordAgentRequests('/v1/remote-play/hosts/');

  await pressButton('Iron Monsoon');

  await waitFor(() => expect(simulatedBox.steam.getRunningAppId()).toBe(APP_ID));
  expect(getStreamRequests()).toEqual([`/v1/remote-play/hosts/${REMOTE_HOSTS[0].id}/stream`]);
});

test('a long press on a game starts no stream', async () => {
  const { simulatedBox, user } = await renderOnlineHost();
  const getStreamRequests = recordAgentRequests('/v1/remote-play/hosts/');

  await user.longPress(await screen.findByRole('button', { name: /Starlit Armada/ }));
  await pressButton('Iron Monsoon');

  await waitFor(() => expect(simulatedBox.steam.getRunningAppId()).toBe(APP_ID));
  expect(getStreamRequests()).toHaveLength(1);
});

test('a game marked as on the box is launched there instead of streamed', async () => {
  await renderOnlineHost(({ pc }) => pc.steam.installGame({ appId: APP_ID, name: 'Iron Monsoon' }));
  const getLaunchRequests = recordAgentRequests(`/v1/games/${APP_ID}/launch`);

  await pressButton('Iron Monsoon · On the box');

  await waitFor(() => expect(getLaunchRequests()).toHaveLength(1));
});

test('a game whose name the box lacks shows its app id', async () => {
  await renderOnlineHost(({ pc }) =>
    pc.machine.removePath(`${pc.profile.homeDirectory}/.local/share/Steam/appcache/appinfo`),
  );

  expect(await screen.findByRole('button', { name: `App ${APP_ID}` })).toBeOnTheScreen();
});

test('a box without hosts shows the instructions for adding one', async () => {
  stubAgentResponse('/v1/remote-play/hosts', { hosts: [] });

  await renderHostList();

  expect(await screen.findByText('No computers found')).toBeOnTheScreen();
});

test("a host's games are hidden while the box is unavailable", async () => {
  const { home } = await renderOnlineHost();

  home.conditions.setState({ isOffline: true });

  expect(await screen.findByText('Connect to your home network')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Starlit Armada/ })).not.toBeOnTheScreen();
});

test('marks a game that two online hosts have, because Steam selects the host', async () => {
  await renderOnlineHost(({ pc }) => pc.steam.setRemoteHostOnline('work-laptop', true));

  expect(
    await screen.findByRole('button', { name: 'Highland Drift · Either PC' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Iron Monsoon' })).toBeOnTheScreen();
  expect(screen.getByText(/Steam picks which one streams/)).toBeOnTheScreen();
});
