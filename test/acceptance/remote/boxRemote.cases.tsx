import { screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderPairedApp } from '../../support/app/renderApp';
import { findEnabledButton, pressButtons } from '../../support/app/userActions';

function renderRemote(prepareHome?) {
  return renderPairedApp({ initialTab: 'Remote', prepareHome });
}

function listTapEdges(button) {
  return [
    { button, isPressed: true },
    { button, isPressed: false },
  ];
}

test('sends the ring, Back and Home as keyboard keys, and plugs in no pad', async () => {
  const { simulatedBox } = await renderRemote();

  await pressButtons('Up', 'Down', 'Left', 'Right', 'OK', 'Back', 'Home');

  const expectedKeys = ['ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight', 'Enter', 'Esc', 'Home'];
  await waitFor(() => expect(simulatedBox.input.getSpecialKeys()).toEqual(expectedKeys));
  expect(simulatedBox.input.getPadState()).toBeNull();
});

test('plugs in the pad for Guide, which gets that first press', async () => {
  const { simulatedBox } = await renderRemote();

  await pressButtons('Guide');

  await waitFor(() => expect(simulatedBox.input.getButtonEdges()).toEqual(listTapEdges('GUIDE')));
});

test('sends Quick menu as A while Guide is held', async () => {
  const { simulatedBox } = await renderRemote();

  await pressButtons('Quick menu');

  const [guidePress, guideRelease] = listTapEdges('GUIDE');
  const expectedEdges = [guidePress, ...listTapEdges('A'), guideRelease];
  await waitFor(() => expect(simulatedBox.input.getButtonEdges()).toEqual(expectedEdges));
});

test.each([
  ['Box volume up', 'Box volume 50', { volumePct: 50, isMuted: false }],
  ['Box volume down', 'Box volume 40', { volumePct: 40, isMuted: false }],
  ['Mute', 'Box muted', { volumePct: 45, isMuted: true }],
  ['Mute box', 'Box muted', { volumePct: 45, isMuted: true }],
])('"%s" shows %s', async (keyName, expectedText, expectedVolume) => {
  const { simulatedBox } = await renderRemote();

  await pressButtons(keyName);

  expect(await screen.findByLabelText(expectedText)).toBeOnTheScreen();
  expect(simulatedBox.audio.getVolume()).toEqual(expectedVolume);
});

test('reports a mute that the box ignores', async () => {
  await renderRemote(({ pc }) => (pc.audio.ignoresChanges = true));

  await pressButtons('Mute');

  expect(await screen.findByText(/^The box tried, but it didn't work/)).toBeOnTheScreen();
});

test('sends one key for a swipe on the ring', async () => {
  const { simulatedBox } = await renderRemote();
  await findEnabledButton('OK');

  fireGestureHandler(getByGestureTestId('ring-left'));

  await waitFor(() => expect(simulatedBox.input.getSpecialKeys()).toEqual(['ArrowLeft']));
});

test('sets the volume at which a drag of the slider ends', async () => {
  const { simulatedBox } = await renderRemote();
  await screen.findByRole('slider', { name: 'Box volume' });
  await findEnabledButton('OK');

  // The slider is 360 pt wide in a test.
  fireGestureHandler(
    getByGestureTestId('volumeSlider'),
    [160, 40, 300, 250, 180].map((x) => ({ x })),
  );

  expect(await screen.findByLabelText('Box volume 50')).toBeOnTheScreen();
  expect(simulatedBox.audio.getVolume().volumePct).toBe(50);
});

test('moves the sound back to HDMI', async () => {
  const { user, simulatedBox } = await renderRemote(({ pc }) => {
    pc.audio.setActiveOutput('bluetooth');
  });

  await pressButtons('Bluetooth');
  await user.press(await screen.findByRole('radio', { name: 'Digital Stereo (HDMI)' }));

  expect(await screen.findByText('HDMI')).toBeOnTheScreen();
  expect(simulatedBox.audio.getActiveOutputName()).toBe('Digital Stereo (HDMI)');
});

test('shows a message when the box has no PipeWire', async () => {
  await renderRemote(({ pc }) => pc.machine.removeProgram('wpctl'));

  expect(await screen.findByText(/needs PipeWire/)).toBeOnTheScreen();
});

test('shows a message when the volume cannot be read', async () => {
  await renderRemote(({ pc }) => pc.machine.installProgram('pw-dump', () => ({ exitCode: 1 })));

  expect(await screen.findByText(/isn't reporting its volume/)).toBeOnTheScreen();
});

test.each([
  ['Next track', 'Night Ferry'],
  ['Previous track', 'Salt and Static'],
])('"%s" shows the new title', async (keyName, expectedTitle) => {
  await renderRemote(({ pc }) => pc.audio.startMediaPlayer());

  await pressButtons(keyName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('pauses a media player that started after the screen opened', async () => {
  const { simulatedBox } = await renderRemote();
  await screen.findByLabelText('Box volume 45');
  const player = simulatedBox.audio.startMediaPlayer();

  await pressButtons('Pause track');

  expect(await screen.findByRole('button', { name: 'Play track' })).toBeOnTheScreen();
  expect(player.isPlaying).toBe(false);
});

test('disables the keys of a revoked box', async () => {
  const { simulatedBox } = await renderRemote();

  simulatedBox.revokeAllDevices();

  expect(await screen.findByText('This phone is no longer paired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'OK' })).toBeDisabled();
});

test('disables the rocker when PipeWire stops', async () => {
  const { simulatedBox } = await renderRemote();
  await screen.findByLabelText('Box volume 45');

  simulatedBox.audio.isPipeWireRunning = false;

  expect(await screen.findByText(/isn't reporting its volume/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Box volume up' })).toBeDisabled();
});

test('steps the volume of a CEC output and shows no percentage', async () => {
  const { simulatedBox } = await renderRemote(({ pc }) => {
    pc.audio.hasCecVolume = true;
  });

  await pressButtons('Box volume up');

  await waitFor(() => expect(simulatedBox.audio.cecDeviceVolume.level).toBe(21));
  expect(screen.getByText('Level is on the TV')).toBeOnTheScreen();
  expect(screen.queryByRole('slider')).toBeNull();
});
