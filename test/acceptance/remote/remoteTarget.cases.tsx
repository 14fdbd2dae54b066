import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { renderTvRemote } from '../../support/app/renderAppWithTv';
import { openTab, pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';

function renderWithTwoTvs() {
  return renderPairedApp({
    initialTab: 'Remote',
    async prepareHome(home, phone) {
      await seedPairedTv(phone, await home.googleTv.start());
      await seedPairedTv(phone, await home.webOsTv.start(), 'HDMI_2');
    },
  });
}

function findSelectedTarget(name: 'Box' | 'TV') {
  return screen.findByRole('tab', { name, selected: true });
}

test('wakes and controls the TV while the box is off', async () => {
  const { tv, simulatedBox } = await renderTvRemote('webOsTv');
  tv.setState({ power: 'off' });
  await simulatedBox.power.shutDownTo('off');
  await findSelectedTarget('TV');

  await pressButtons('Turn on TV', 'TV volume up');

  expect(await screen.findByLabelText('TV volume 19')).toBeOnTheScreen();
});

test("opens on the box's linked TV and switches to another", async () => {
  const { user } = await renderWithTwoTvs();

  await pressButtons('LG OLED');
  await user.press(await screen.findByRole('radio', { name: 'Bedroom TV' }));

  expect(await screen.findByText('On')).toBeOnTheScreen();
  expect(await findSelectedTarget('TV')).toBeOnTheScreen();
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

test('returns to the box when its input is sent to a TV that cannot confirm it', async () => {
  await renderTvRemote('googleTv');
  await openTab('TV');

  await pressButtons('Input', 'HDMI 2');
  fireEvent(await screen.findByText(/^Sent/), 'accessibilityEscape');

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

  await pressButtons('Add TV', 'LG OLED', 'TV volume up');

  expect(await screen.findByLabelText('TV volume 19')).toBeOnTheScreen();
});

test('returns to the TV that was just added on a phone with no box', async () => {
  await renderApp({
    async prepareHome({ webOsTv, googleTv }, phone) {
      await seedPairedTv(phone, await googleTv.start());
      await webOsTv.start();
    },
  });

  await pressButtons('TV remote', 'Bedroom TV', 'Add TV', 'LG OLED');

  expect(await screen.findByText('On · HDMI 2')).toBeOnTheScreen();
});

describe('after the phone was locked', () => {
  function lockAndUnlockPhone() {
    setAppState('background');
    setAppState('active');
  }

  test.each([
    ['googleTv', 'TV'],
    ['webOsTv', 'Box'],
  ] as const)('the target that was TV on %s is %s', async (tvName, expectedTarget) => {
    await renderTvRemote(tvName);
    await openTab('TV');

    lockAndUnlockPhone();

    await screen.findByLabelText('TV volume 18');
    expect(await findSelectedTarget(expectedTarget)).toBeOnTheScreen();
  });

  test('the keys still go to the chosen TV and not to the linked one', async () => {
    const { user, home } = await renderWithTwoTvs();
    await pressButtons('LG OLED');
    await user.press(await screen.findByRole('radio', { name: 'Bedroom TV' }));

    lockAndUnlockPhone();
    await pressButtons('Mute');

    await waitFor(() => expect(home.googleTv.getState().isMuted).toBe(true));
  });
});
