import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';
import { findEnabledButton, pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';
import { waitUntil } from '../../support/waitUntil';

async function renderTvRemote(tvName: 'webOsTv' | 'googleTv') {
  const app = await renderPairedApp({
    initialTab: 'Remote',
    prepareHome: async (home, phone) => seedPairedTv(phone, await home[tvName].start()),
  });
  await screen.findByText(/Volume 18$/);
  return { ...app, tv: app.home[tvName] };
}

describe.each([
  { tvName: 'webOsTv', keyNames: ['UP', 'ENTER', 'BACK', 'HOME'] },
  { tvName: 'googleTv', keyNames: ['DPAD_UP', 'DPAD_CENTER', 'BACK', 'HOME'] },
])('$tvName', ({ tvName, keyNames }) => {
  test.each([
    ['TV volume down', /Volume 17$/],
    ['Mute', /Muted$/],
    ['Turn off TV', /^Off/],
  ])('shows what the TV reports after "%s"', async (keyName, expectedStatus) => {
    await renderTvRemote(tvName);

    await pressButtons(keyName);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test('sends the keypad to the TV and not to the box', async () => {
    const { user, tv, simulatedBox } = await renderTvRemote(tvName);

    await user.press(screen.getByRole('tab', { name: 'TV' }));
    await pressButtons('Up', 'OK', 'Back', 'Home');

    await waitFor(() => expect(tv.recordedKeys).toEqual(keyNames));
    expect(simulatedBox.input.getButtonEdges()).toEqual([]);
  });

  test('prompts to pair again when the TV has deleted the pairing', async () => {
    const { tv } = await renderTvRemote(tvName);

    tv.clearPairings();

    expect(await screen.findByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
  });
});

test('returns to a working panel after pairing again', async () => {
  const { tv } = await renderTvRemote('webOsTv');
  tv.clearPairings();

  await pressButtons('Pair again', 'LG OLED', 'TV volume up');

  expect(await screen.findByText('On · HDMI 2 · Volume 19')).toBeOnTheScreen();
});

test("switches an LG TV's input", async () => {
  const { user } = await renderTvRemote('webOsTv');

  await pressButtons('Input');
  await user.press(await screen.findByRole('radio', { name: 'HDMI 3' }));

  expect(await screen.findByText('On · HDMI 3 · Volume 18')).toBeOnTheScreen();
});

test("marks a Google TV's input as unconfirmed and offers the D-pad", async () => {
  const { tv } = await renderTvRemote('googleTv');
  tv.ignoresInputKeys = true;

  await pressButtons('Input', 'HDMI 3');

  expect(await screen.findByText("Sent, but the TV didn't confirm it")).toBeOnTheScreen();
  await pressButtons('Use the D-pad');
  expect(await screen.findByRole('tab', { name: 'TV', selected: true })).toBeOnTheScreen();
});

test('disables every key but Power on an unreachable TV', async () => {
  const { tv } = await renderTvRemote('webOsTv');

  tv.setState({ power: 'off' });

  await screen.findByText('Off or unreachable');
  const keyQuery = { name: /^(TV volume .*|Mute|Input)$/, disabled: true };
  expect(screen.getAllByRole('button', keyQuery)).toHaveLength(4);
  expect(screen.getByRole('button', { name: 'Turn on TV' })).toBeEnabled();
});

test('wakes and controls the TV while the box is off', async () => {
  const { tv, simulatedBox } = await renderTvRemote('webOsTv');
  tv.setState({ power: 'off' });
  await simulatedBox.power.shutDownTo('off');
  await screen.findByText('Living room is unreachable');

  await pressButtons('Turn on TV', 'TV volume up');

  expect(await screen.findByText('On · HDMI 2 · Volume 19')).toBeOnTheScreen();
});

test("opens on the box's linked TV and switches to another", async () => {
  const { user } = await renderPairedApp({
    initialTab: 'Remote',
    async prepareHome(home, phone) {
      await seedPairedTv(phone, await home.googleTv.start());
      await seedPairedTv(phone, await home.webOsTv.start(), 'HDMI_2');
    },
  });

  await pressButtons('LG OLED');
  await user.press(await screen.findByRole('radio', { name: 'Bedroom TV' }));

  expect(await screen.findByText('On · Volume 18')).toBeOnTheScreen();
});

test('disconnects from the TV in the background and reconnects afterwards', async () => {
  const { tv } = await renderTvRemote('webOsTv');

  setAppState('background');
  await waitUntil(() => tv.openSocketCount === 0);
  tv.setState({ volume: 7 });
  setAppState('active');

  expect(await screen.findByText(/Volume 7$/)).toBeOnTheScreen();
});

test('repeats a held volume key', async () => {
  const { tv } = await renderTvRemote('webOsTv');

  fireEvent(await findEnabledButton('TV volume up'), 'longPress');

  await waitFor(() => expect(tv.getState().volume).toBeGreaterThan(20));
});
