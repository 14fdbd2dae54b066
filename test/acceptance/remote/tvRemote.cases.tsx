import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderApp } from '../../support/app/renderApp';
import { renderAppWithTv, renderTvRemote } from '../../support/app/renderAppWithTv';
import { findEnabledButton, openTab, pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';
import { waitUntil } from '../../support/waitUntil';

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
  const { home } = await renderAppWithTv('Remote', { tvName: 'tizenTv', linkedInputId: null });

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

test('asks about a changed certificate in place', async () => {
  const { tv } = await renderTvRemote('webOsTv');
  tv.replaceCertificate();

  await pressButtons('Trust this TV');

  expect(await screen.findByLabelText('TV volume 18')).toBeOnTheScreen();
});

test('names a denied permission as the reason why the TV is unreachable', async () => {
  await renderApp({
    async prepareHome({ webOsTv, conditions }, phone) {
      await seedPairedTv(phone, await webOsTv.start());
      conditions.setState({ isLocalNetworkDenied: true });
    },
  });

  await pressButtons('TV remote');

  expect(await screen.findByRole('alert')).toHaveTextContent(/local network/i);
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
