import { seedGoogleTvIdentity } from '@armrest/dev/fakeTv/tlsIdentities';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButtons } from '../../support/app/userActions';

const ADDRESS_LABEL = "TV's IP address";
const CODE_LABEL = 'Code shown on your TV';

async function renderAddTv(routeOptions = { initialScreen: 'TvList' }) {
  const app = await renderPairedApp({
    ...routeOptions,
    prepareHome({ webOsTv, googleTv }, { platform }) {
      webOsTv.prompt.automaticAnswer = 'ignore';
      return Promise.all([
        webOsTv.start(),
        googleTv.start(),
        seedGoogleTvIdentity(platform.keychain),
      ]);
    },
  });
  await pressButtons('Add TV');
  return app;
}

async function renderWebOsPrompt(routeOptions = undefined) {
  const app = await renderAddTv(routeOptions);
  await pressButtons('LG OLED');
  await screen.findByText('Accept on your TV');
  return { ...app, prompt: app.home.webOsTv.prompt };
}

async function renderCodeForm(routeOptions = undefined) {
  const app = await renderAddTv(routeOptions);
  await pressButtons('Bedroom TV');
  await screen.findByLabelText(CODE_LABEL);
  return { ...app, code: app.home.googleTv.pairingCode };
}

async function submitField(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await pressButtons('Pair');
}

/** The first two characters are the checksum, so the phone itself refuses the result. */
function changeFirstCharacter(code) {
  return (Number.parseInt(code[0], 16) ^ 1).toString(16) + code.slice(1);
}

test('adds an LG TV once its prompt is accepted, and controls it', async () => {
  const { user, prompt } = await renderWebOsPrompt({ initialTab: 'Remote' });

  prompt.accept();
  await user.press(await screen.findByRole('radio', { name: 'Living room' }));
  await pressButtons('Go back', 'TV volume up');

  expect(await screen.findByLabelText('TV volume 19')).toBeOnTheScreen();
});

test('adds a Google TV with its code in lowercase, and controls it', async () => {
  const { user, code } = await renderCodeForm({ initialTab: 'Remote' });

  await submitField(user, CODE_LABEL, ` ${code.toLowerCase()} `);
  await user.press(await screen.findByRole('radio', { name: 'Living room' }));
  await pressButtons('Go back', 'TV volume up');

  expect(await screen.findByLabelText('TV volume 19')).toBeOnTheScreen();
});

test('adds a Samsung TV, and says that its input cannot be selected', async () => {
  const { user, home } = await renderAddTv();
  await home.tizenTv.start();

  await pressButtons('Samsung QLED');
  await user.press(await screen.findByRole('radio', { name: 'Living room' }));

  expect(await screen.findByText('Choose the input yourself')).toBeOnTheScreen();
});

test('reports a wrong code and then accepts the right one', async () => {
  const { user, code } = await renderCodeForm();

  await submitField(user, CODE_LABEL, changeFirstCharacter(code));

  expect(await screen.findByText("That code doesn't match the one on the TV.")).toBeOnTheScreen();
  await submitField(user, CODE_LABEL, code);
  expect(await screen.findByText('Box on this TV')).toBeOnTheScreen();
});

test('reports a code dialog that was cancelled on the TV', async () => {
  const { home } = await renderCodeForm();

  home.googleTv.cancelPairing();

  expect(await screen.findByText(/^Pairing was cancelled on the TV/)).toBeOnTheScreen();
});

test('reports the wrong kind and offers to pair as the right one', async () => {
  const { user, home } = await renderAddTv();

  await user.press(screen.getByRole('tab', { name: 'Google TV' }));
  await submitField(user, ADDRESS_LABEL, home.webOsTv.ip);

  expect(await screen.findByText(/belongs to an LG TV, not a Google TV/)).toBeOnTheScreen();
  await pressButtons('Pair as LG webOS');
  expect(await screen.findByText('Accept on your TV')).toBeOnTheScreen();
});

test.each([
  ['127.0.1.99', /^Can't reach the TV/],
  ['127.0.1', /doesn't look like an IP address/],
])('reports the unusable address %s and keeps its text', async (address, expectedMessage) => {
  const { user } = await renderAddTv();

  await submitField(user, ADDRESS_LABEL, address);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue(address);
});

test("removes an earlier address's error when the next address is invalid", async () => {
  const { user } = await renderAddTv();
  await submitField(user, ADDRESS_LABEL, '127.0.1.99');
  await screen.findByText(/^Can't reach the TV/);

  await submitField(user, ADDRESS_LABEL, '127.0.1');

  await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/doesn't look like/));
});

test('does not blame the TV while the phone is offline', async () => {
  const { user, home } = await renderAddTv();
  await submitField(user, ADDRESS_LABEL, '127.0.1.99');
  await screen.findByText(/^Can't reach the TV/);

  act(() => home.conditions.setState({ isOffline: true }));

  await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/home network/));
});

test('reports a key that could not be saved', async () => {
  const { home, prompt } = await renderWebOsPrompt();
  home.conditions.setState({ isKeychainFailing: true });

  prompt.accept();

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
});

test.each(['Cancel', 'Go back'])('"%s" removes the prompt from the TV', async (buttonName) => {
  const { prompt } = await renderWebOsPrompt();

  await pressButtons(buttonName);

  await waitFor(() => expect(prompt.isVisible).toBe(false));
});

test('reports a pairing that ended when the app moved to the background', async () => {
  await renderWebOsPrompt();

  setAppState('background');

  expect(await screen.findByText(/^That was interrupted/)).toBeOnTheScreen();
});
