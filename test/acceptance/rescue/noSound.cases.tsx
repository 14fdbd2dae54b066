import { screen } from '@testing-library/react-native';
import { stubOlderAgent } from '../../support/agent/agentRequests';
import { renderAppWithTv, renderDiagnosis } from '../../support/app/renderAppWithTv';
import { findEnabledButton, pressButton, pressButtons } from '../../support/app/userActions';

const ALL_PASSED = 'Everything looks fine';
const RESTART_BUTTONS = ['Restart sound', 'Restart now'];

function renderCheck(injectFault) {
  return renderDiagnosis('SoundCheck', injectFault);
}

test.each([
  [
    'The sound system has stopped',
    ({ pc }) => (pc.audio.isPipeWireRunning = false),
    RESTART_BUTTONS,
  ],
  [
    "The box doesn't see the TV's speakers",
    ({ pc }) => pc.audio.removeHdmiOutput(),
    RESTART_BUTTONS,
  ],
  [
    "The sound isn't going to the TV",
    ({ pc }) => pc.audio.setActiveOutput('bluetooth'),
    ['Play on Digital Stereo (HDMI)'],
  ],
  ['The box is muted', ({ pc }) => pc.audio.setMuted(true), ['Unmute the box']],
  ["The box's volume is at zero", ({ pc }) => pc.audio.setVolume(0), ['Turn the box up']],
  ['The TV is muted', ({ webOsTv }) => webOsTv.setState({ isMuted: true }), ['Unmute the TV']],
  [
    "The TV's volume is at zero",
    ({ webOsTv }) => webOsTv.setState({ volume: 0 }),
    ['Turn the TV up'],
  ],
])('finds "%s", and every check passes after its fix', async (cause, injectFault, fixButtons) => {
  await renderCheck(injectFault);
  expect(await screen.findByText(cause)).toBeOnTheScreen();

  await pressButtons(...fixButtons);

  expect(await screen.findByText(ALL_PASSED)).toBeOnTheScreen();
});

test('offers a restart when unmuting has no effect, and then unmuting again', async () => {
  await renderCheck(({ pc }) => {
    pc.audio.setMuted(true);
    pc.audio.ignoresChanges = true;
  });

  await pressButtons('Unmute the box', ...RESTART_BUTTONS, 'Unmute the box');

  expect(await screen.findByText(ALL_PASSED)).toBeOnTheScreen();
});

test('offers a reboot when PipeWire fails again after its restart', async () => {
  await renderCheck(({ pc }) => {
    pc.audio.isPipeWireRunning = false;
    pc.audio.failsAfterRestart = true;
  });

  await pressButtons(...RESTART_BUTTONS);

  await screen.findByText("The sound didn't come back on Living room.", {}, { timeout: 15_000 });
  expect(await findEnabledButton('Reboot')).toBeOnTheScreen();
});

test('checks a box with an older agent, and asks for its update', async () => {
  stubOlderAgent();
  const { simulatedBox } = await renderAppWithTv('Actions');
  simulatedBox.audio.setMuted(true);

  await pressButton('No sound');

  expect(await screen.findByText('The box is muted')).toBeOnTheScreen();
  expect(await screen.findByText(/^A newer agent can restart the sound/)).toBeOnTheScreen();
});
