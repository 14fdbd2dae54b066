import {
  DISPLAY_MANAGER_UNIT,
  GAME_MODE_UNIT,
} from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { screen, waitFor } from '@testing-library/react-native';
import { stubOlderAgent } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderAppWithTv, renderDiagnosis } from '../../support/app/renderAppWithTv';
import { pressButton, pressButtons } from '../../support/app/userActions';

const ALL_PASSED = 'Everything looks fine';
const RESTART_BUTTONS = ['Restart display session', 'Restart session'];

function renderCheck(injectFault = undefined, tvOptions = {}) {
  return renderDiagnosis('BlackScreenCheck', injectFault, tvOptions);
}

test('opens from the Dashboard, and every check passes once the box is woken', async () => {
  const { simulatedBox } = await renderAppWithTv('Dashboard');
  await simulatedBox.power.shutDownTo('asleep');
  await pressButton('Why is my TV black?');
  await screen.findByText("The box isn't answering");

  await pressButton('Turn on Living room');

  expect(await screen.findByText(ALL_PASSED)).toBeOnTheScreen();
});

test('names sleep as the cause when the app has put the box to sleep', async () => {
  await renderPairedApp({ initialTab: 'Actions' });
  await pressButtons('Sleep', 'Put to sleep');
  await screen.findByText('Living room is asleep');

  await pressButton('Black TV');

  expect(await screen.findByText('The box is asleep')).toBeOnTheScreen();
});

test.each([
  ['The TV is off', ({ webOsTv }) => webOsTv.setState({ power: 'standby' }), ['Turn on the TV']],
  [
    "The TV's screen is off",
    ({ webOsTv }) => webOsTv.setState({ power: 'screen_off' }),
    ['Turn on the TV'],
  ],
  [
    'The TV seems to be off',
    ({ webOsTv }) => webOsTv.setState({ power: 'off' }),
    ['Turn on the TV'],
  ],
  [
    'The TV is on another input',
    ({ webOsTv }) => webOsTv.setState({ inputId: 'HDMI_1' }),
    ['Switch to HDMI 2'],
  ],
  [
    'Game Mode keeps crashing',
    ({ pc }) => pc.systemd.setUnitState(GAME_MODE_UNIT, 'crash-looping'),
    RESTART_BUTTONS,
  ],
])('finds "%s", and every check passes after its fix', async (cause, injectFault, fixButtons) => {
  await renderCheck(injectFault);
  expect(await screen.findByText(cause)).toBeOnTheScreen();

  await pressButtons(...fixButtons);

  expect(await screen.findByText(ALL_PASSED)).toBeOnTheScreen();
});

test('finds an unplugged cable, and passes without a manual retry once it is plugged in', async () => {
  const { simulatedBox } = await renderCheck(({ pc }) => pc.hardware.setCableUnplugged(true));
  expect(await screen.findByText("The box doesn't see the TV")).toBeOnTheScreen();

  simulatedBox.hardware.setCableUnplugged(false);

  expect(await screen.findByText(ALL_PASSED)).toBeOnTheScreen();
});

test('reports a full disk as the cause of a crash loop, and opens the desktop on an older agent', async () => {
  stubOlderAgent();
  const { simulatedBox } = await renderCheck(({ pc }) => {
    pc.hardware.setHomeNearlyFull(true);
    pc.systemd.setUnitState(GAME_MODE_UNIT, 'crash-looping');
  });
  expect(await screen.findByText("The box's disk is full")).toBeOnTheScreen();

  await pressButtons('Switch to Desktop', 'Go to Desktop');
  await screen.findByText('The desktop is running');
  simulatedBox.hardware.setHomeNearlyFull(false);
  await pressButton('Check again');

  expect(await screen.findByText(ALL_PASSED)).toBeOnTheScreen();
});

test("opens the failing unit's error lines above the diagnosis", async () => {
  await renderCheck(({ pc }) => pc.systemd.setUnitState(DISPLAY_MANAGER_UNIT, 'failed'));

  await pressButton('Show the error lines');
  await screen.findByText(/sddm.service: Failed with result/);
  await pressButton('Go back');

  expect(await screen.findByText('What we checked')).toBeOnTheScreen();
});

test('a tap on another failed check shows that cause', async () => {
  await renderCheck(({ pc, webOsTv }) => {
    webOsTv.setState({ power: 'off' });
    pc.hardware.setCableUnplugged(true);
  });
  await screen.findByText('The TV seems to be off');

  await pressButton(/^Cable and picture/);

  expect(await screen.findByText("The box doesn't see the TV")).toBeOnTheScreen();
});

test('reports that the session was not checked when systemd does not answer', async () => {
  await renderCheck(({ pc }) => pc.systemd.setProgramHung('systemctl', true));

  expect(await screen.findByLabelText(/^Display session.*couldn't read this$/)).toBeOnTheScreen();
});

test.each([
  ['Connect to your home network', ({ conditions }) => conditions.setState({ isOffline: true })],
  ['This phone is no longer paired', ({ pc }) => pc.revokeAllDevices()],
])('shows "%s" in place of a verdict', async (expectedTitle, injectFault) => {
  const { home } = await renderCheck();
  await screen.findByText(ALL_PASSED);

  injectFault(home);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText(ALL_PASSED)).not.toBeOnTheScreen();
});

test('offers the restart again for a new fault 100 s after a restart that worked', async () => {
  const { home } = await renderCheck(({ pc }) => pc.hardware.setConnectorDisabled(true));
  await pressButtons(...RESTART_BUTTONS);
  await screen.findByText(ALL_PASSED);

  home.conditions.setState({ clockOffsetMs: 100_000 });
  home.pc.hardware.setConnectorDisabled(true);
  await pressButton('Check again');

  await screen.findByText("The box isn't sending a picture");
  expect(await screen.findByRole('button', { name: 'Restart display session' })).toBeOnTheScreen();
});

test('offers the restart after the input switch of a TV that reports no input', async () => {
  await renderCheck(undefined, { tvName: 'googleTv' });
  await screen.findByText(/^One check couldn't be made/);

  await pressButton(/^Switch to HDMI/);

  expect(await screen.findByRole('button', { name: 'Restart display session' })).toBeOnTheScreen();
});

test("opens a Samsung TV's own input list with a D-pad", async () => {
  const { home } = await renderCheck(undefined, { tvName: 'tizenTv', linkedInputId: null });

  await pressButtons('Choose the input on the TV', 'Right', 'OK', 'Done');

  await waitFor(() =>
    expect(home.tizenTv.recordedKeys).toEqual(['KEY_SOURCE', 'KEY_RIGHT', 'KEY_ENTER']),
  );
  expect(await screen.findByRole('button', { name: 'Restart display session' })).toBeOnTheScreen();
});

describe('with an agent that lacks the Steam check', () => {
  test('shows the steps of the update', async () => {
    stubOlderAgent();
    await renderCheck();

    await pressButton('Show the steps');

    expect(await screen.findByText(/runs agent 1\.1\.0/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Copy .*armrest-agent setup$/ })).toBeOnTheScreen();
  });

  test('removes the notice after an upgrade during which no poll failed', async () => {
    const removeStub = stubOlderAgent();
    await renderCheck();
    await screen.findByText('Update the agent');

    removeStub();

    await waitFor(() => expect(screen.queryByText('Update the agent')).not.toBeOnTheScreen());
  });
});
