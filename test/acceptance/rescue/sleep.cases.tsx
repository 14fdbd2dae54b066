import { screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderAppWithTv } from '../../support/app/renderAppWithTv';
import { findEnabledButton, pressButton } from '../../support/app/userActions';
import { waitUntil } from '../../support/waitUntil';

const TV_OFFER = { name: /^Turn off / };

test('shows that the phone can wake the box when Wake-on-LAN is on', async () => {
  await renderAppWithTv('Actions', { tvName: null });

  expect(await screen.findByText('Wake it again from this phone')).toBeOnTheScreen();
});

test('reports that Wake-on-LAN is off, with the command that turns it on', async () => {
  const { user } = await renderPairedApp({
    initialTab: 'Actions',
    prepareHome: ({ pc }) => pc.hardware.setWakeOnLanEnabled(false),
  });

  await user.press(await screen.findByText("This phone can't wake it yet"));

  expect(await screen.findByText("You'll need its power button")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy armrest-agent setup' })).toBeOnTheScreen();
});

test('warns before Sleep when the phone cannot broadcast', async () => {
  await renderPairedApp({
    initialTab: 'Actions',
    prepareHome: ({ conditions }) => conditions.setState({ isBroadcastRefused: true }),
  });

  await pressButton('Sleep');

  expect(await screen.findByText(/isn't allowed to broadcast/)).toBeOnTheScreen();
});

test('Sleep also turns off the TV that shows the box', async () => {
  const { home } = await renderAppWithTv('Actions');
  await pressButton('Sleep');
  await screen.findByRole('switch', TV_OFFER);

  await pressButton('Put to sleep');

  await waitFor(() => expect(home.webOsTv.getState().power).toBe('off'));
  expect(home.pc.power.state).toBe('asleep');
});

test('a box that has gone to sleep has its banner and no toast', async () => {
  const { getRuntime } = await renderPairedApp({ initialTab: 'Actions' });
  const { queryClient, toastStore } = await getRuntime();
  await pressButton('Sleep');

  await pressButton('Put to sleep');
  await screen.findByText('Living room is asleep');
  await waitUntil(() => queryClient.isMutating() === 0);

  expect(toastStore.getState().toast).toBeNull();
});

test('locking the phone after the box has accepted Sleep shows no error', async () => {
  const { home, getRuntime } = await renderPairedApp({ initialTab: 'Actions' });
  const listProbeRequests = recordAgentRequests('/v1/power');
  home.pc.systemd.logind.powerFault = 'no_effect';
  await pressButton('Sleep');
  await pressButton('Put to sleep');
  await waitUntil(() => listProbeRequests().includes('/v1/power'));

  setAppState('background');
  await findEnabledButton('Sleep');

  expect((await getRuntime()).toastStore.getState().toast).toBeNull();
});

test('Power off also turns off the TV that shows the box', async () => {
  const { home } = await renderAppWithTv('Actions');
  await pressButton('Power off');
  await screen.findByRole('switch', TV_OFFER);

  await pressButton('Continue');
  await pressButton('Yes, power off');

  await waitFor(() => expect(home.webOsTv.getState().power).toBe('off'));
});

test('leaves the TV on when the offer is declined', async () => {
  const { home, user } = await renderAppWithTv('Actions');
  await pressButton('Sleep');

  await user.press(await screen.findByRole('switch', TV_OFFER));
  await screen.findByRole('switch', { ...TV_OFFER, checked: false });
  await pressButton('Put to sleep');

  await waitUntil(() => home.pc.power.state === 'asleep' && home.webOsTv.openSocketCount === 0);
  expect(home.webOsTv.getState().power).toBe('on');
});

test('leaves the TV on when the box refuses to sleep', async () => {
  const { home } = await renderAppWithTv('Actions');
  home.pc.systemd.setPolkitDenied(true);
  await pressButton('Sleep');
  await screen.findByRole('switch', TV_OFFER);

  await pressButton('Put to sleep');

  await waitUntil(() => home.webOsTv.openSocketCount === 0);
  expect(home.webOsTv.getState().power).toBe('on');
});

test('withdraws the offer when the TV shows another input', async () => {
  const { home } = await renderAppWithTv('Actions');
  await pressButton('Sleep');
  await screen.findByRole('switch', TV_OFFER);

  home.webOsTv.setState({ inputId: 'HDMI_1' });

  await waitFor(() => expect(screen.queryByRole('switch', TV_OFFER)).not.toBeOnTheScreen());
});

test('reports "still on" and leaves the TV on when an accepted sleep fails', async () => {
  const { home } = await renderAppWithTv('Actions');
  home.pc.systemd.logind.powerFault = 'command_fails';
  await pressButton('Sleep');
  await screen.findByRole('switch', TV_OFFER);

  await pressButton('Put to sleep');

  await screen.findByText("Living room is still on. It didn't go to sleep.");
  await waitUntil(() => home.webOsTv.openSocketCount === 0);
  expect(home.webOsTv.getState().power).toBe('on');
});

test("names an inhibitor, and links to the cause in the agent's log", async () => {
  const { home } = await renderPairedApp({ initialTab: 'Actions' });
  home.pc.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying saves' };
  await pressButton('Sleep');
  await pressButton('Put to sleep');
  await screen.findByText('Living room is still on. Backup is keeping it on: Copying saves');

  await pressButton('Show log');

  expect(await screen.findByText(/active block inhibitor/)).toBeOnTheScreen();
});
