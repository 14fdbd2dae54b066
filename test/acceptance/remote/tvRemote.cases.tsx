import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { findEnabledButton, openTab, pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';
import { waitUntil } from '../../support/waitUntil';

async function renderTvRemote(tvName: 'webOsTv' | 'googleTv') {
  const app = await renderPairedApp({
    initialTab: 'Remote',
    prepareHome: async (home, phone) => seedPairedTv(phone, await home[tvName].start(), 'HDMI_2'),
  });
  await screen.findByLabelText('TV volume 18');
  return { ...app, tv: app.home[tvName] };
}

function findSelectedTarget(name: 'Box' | 'TV') {
  return screen.findByRole('tab', { name, selected: true });
}

test.each([
  ['TV volume down', 'TV volume 17'],
  ['Mute', 'TV muted'],
  ['Turn off TV', 'Turn on TV'],
])('shows what the TV reports after "%s"', async (keyName, expectedLabel) => {
  await renderTvRemote('webOsTv');

  await pressButtons(keyName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('sends the keypad to the TV and not to the box', async () => {
  const { user, tv, simulatedBox } = await renderTvRemote('webOsTv');

  await user.press(screen.getByRole('tab', { name: 'TV' }));
  await pressButtons('Up', 'OK', 'Back', 'Home');

  await waitFor(() => expect(tv.recordedKeys).toEqual(['UP', 'ENTER', 'BACK', 'HOME']));
  expect(simulatedBox.input.getSpecialKeys()).toEqual([]);
});

test('returns to a working panel after pairing again', async () => {
  const { tv } = await renderTvRemote('webOsTv');
  tv.clearPairings();

  await pressButtons('Pair again', 'LG OLED', 'TV volume up');

  expect(await screen.findByLabelText('TV volume 19')).toBeOnTheScreen();
});

test("switches an LG TV's input", async () => {
  const { user } = await renderTvRemote('webOsTv');

  await pressButtons('Input');
  await user.press(await screen.findByRole('radio', { name: 'HDMI 3' }));

  expect(await screen.findByText('On · HDMI 3')).toBeOnTheScreen();
});

test("marks a Google TV's input as unconfirmed and offers the D-pad", async () => {
  const { tv } = await renderTvRemote('googleTv');
  tv.ignoresInputKeys = true;

  await pressButtons('Input', 'HDMI 3');

  expect(await screen.findByText("Sent, but the TV didn't confirm it")).toBeOnTheScreen();
  await pressButtons('Use the D-pad');
  expect(await screen.findByRole('tab', { name: 'TV', selected: true })).toBeOnTheScreen();
});

test("opens a Samsung TV's own input list, and says why", async () => {
  const { home } = await renderPairedApp({
    initialTab: 'Remote',
    prepareHome: async ({ tizenTv }, phone) => seedPairedTv(phone, await tizenTv.start(), null),
  });

  await pressButtons('Input');
  await screen.findByText(/can't switch directly/);
  await pressButtons('Right');

  await waitFor(() => expect(home.tizenTv.recordedKeys).toEqual(['KEY_SOURCE', 'KEY_RIGHT']));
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
  await findSelectedTarget('TV');

  await pressButtons('Turn on TV', 'TV volume up');

  expect(await screen.findByLabelText('TV volume 19')).toBeOnTheScreen();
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

  expect(await screen.findByText('On')).toBeOnTheScreen();
  expect(await findSelectedTarget('TV')).toBeOnTheScreen();
});

test('disconnects from the TV in the background and reconnects afterwards', async () => {
  const { tv } = await renderTvRemote('webOsTv');

  setAppState('background');
  await waitUntil(() => tv.openSocketCount === 0);
  tv.setState({ volume: 7 });
  setAppState('active');

  expect(await screen.findByLabelText('TV volume 7')).toBeOnTheScreen();
});

test('repeats a held volume key', async () => {
  const { tv } = await renderTvRemote('webOsTv');

  fireEvent(await findEnabledButton('TV volume up'), 'longPress');

  await waitFor(() => expect(tv.getState().volume).toBeGreaterThan(20));
});

test('opens on the TV when it no longer shows the box, regardless of the last target', async () => {
  const { tv } = await renderTvRemote('webOsTv');
  await findSelectedTarget('Box');
  await pressButtons('OK');
  await openTab('Dashboard');
  tv.setState({ inputId: null });

  await openTab('Remote');

  expect(await findSelectedTarget('TV')).toBeOnTheScreen();
});

test('keeps its target once a key has been pressed', async () => {
  const { tv } = await renderTvRemote('webOsTv');
  await pressButtons('OK');

  tv.setState({ inputId: 'HDMI_3' });

  await screen.findByText('On · HDMI 3');
  expect(await findSelectedTarget('Box')).toBeOnTheScreen();
});

test('controls no TV under a box without one, and the TV that is then linked', async () => {
  const { user, home } = await renderPairedApp({
    initialTab: 'Remote',
    prepareHome: async ({ webOsTv }, phone) => seedPairedTv(phone, await webOsTv.start()),
  });
  await screen.findByLabelText('Box volume 45');
  expect(home.webOsTv.openSocketCount).toBe(0);

  await pressButtons(/^Choose a TV/, 'Link a TV');
  await user.press(await screen.findByRole('radio', { name: 'Living room' }));
  await pressButtons('Go back');

  expect(await screen.findByLabelText('TV volume 18')).toBeOnTheScreen();
});

test('adds and controls a TV with no box', async () => {
  await renderApp({ prepareHome: ({ webOsTv }) => webOsTv.start() });

  await pressButtons('Add TV', 'LG OLED');
  await screen.findByText('Box on this TV');
  await pressButtons('Go back', 'TV remote', 'TV volume up');

  expect(await screen.findByLabelText('TV volume 19')).toBeOnTheScreen();
});

describe('every key', () => {
  async function renderTvKeys(tvName: 'webOsTv' | 'googleTv' = 'webOsTv') {
    const app = await renderTvRemote(tvName);
    await openTab('TV');
    return app;
  }

  test('sends playback, info and channel keys', async () => {
    const { tv } = await renderTvKeys();

    await pressButtons('Pause', 'Fast forward', 'Info', 'Channels', '7', 'Channel up');

    const expectedKeys = ['PAUSE', 'FASTFORWARD', 'INFO', '7', 'CHANNELUP'];
    await waitFor(() => expect(tv.recordedKeys).toEqual(expectedKeys));
  });

  test('launches an app', async () => {
    const { tv } = await renderTvKeys();

    await pressButtons('Apps', 'Netflix');

    await waitFor(() => expect(tv.launchedAppIds).toEqual(['netflix']));
  });

  test('types into the search field', async () => {
    const { tv, user } = await renderTvKeys();

    await pressButtons('Type');
    await user.paste(await screen.findByLabelText('Text for the TV'), 'Amélie "2001"');
    await pressButtons('Send');

    await waitFor(() => expect(tv.submittedTexts).toEqual(['Amélie "2001"']));
  });

  test('offers neither apps nor typing on a Google TV', async () => {
    await renderTvKeys('googleTv');

    await findEnabledButton('Channels');

    expect(screen.queryByRole('button', { name: /^(Apps|Type)$/ })).toBeNull();
  });
});
