import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { pressButton, pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';

async function renderTvOffer(prepareHome = ({ webOsTv }) => webOsTv.start()) {
  const app = await renderApp({ prepareHome });
  await pressButtons('Scan QR', 'Scan bazzite', 'Continue');
  await screen.findByText('Add your TV');
  return app;
}

test('Show me how covers the password of a new Deck', async () => {
  await renderApp();

  await pressButton('Show me how');

  expect(await screen.findByRole('button', { name: 'Copy passwd' })).toBeOnTheScreen();
});

test('links a discovered TV with the input on screen, and lists all three as ready', async () => {
  await renderTvOffer();

  await pressButton(/^LG OLED/);
  await screen.findByText('Is this bazzite on your TV?');
  await screen.findByRole('radio', { name: /^HDMI 2/, checked: true });
  await pressButton("Yes, that's it");

  expect(await screen.findByLabelText(/^Controller\W+OK/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Waking\W+OK/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^TV\W+OK/)).toBeOnTheScreen();
});

test('offers a saved TV, and switches it to the input that the user tries', async () => {
  const { home, user } = await renderTvOffer(async ({ webOsTv }, phone) => {
    await webOsTv.start();
    await seedPairedTv(phone, webOsTv);
  });
  await pressButton(/^LG/);

  await user.press(await screen.findByRole('radio', { name: /^HDMI 3/ }));

  await waitFor(() => expect(home.webOsTv.getState().inputId).toBe('HDMI_3'));
});

test('the offline notice replaces the error of a TV that could not be reached', async () => {
  const { home } = await renderTvOffer();
  await screen.findByText('LG OLED');
  await home.webOsTv.stop();
  await pressButton(/^LG OLED/);
  await screen.findByRole('button', { name: 'Retry' });

  act(() => home.conditions.setState({ isOffline: true }));

  expect(screen.getByRole('alert')).toHaveTextContent(/Connect to your home network/);
});

test('skips the TV offer with one tap', async () => {
  await renderTvOffer();

  await pressButton('Skip');

  expect(await screen.findByText('3d 4h')).toBeOnTheScreen();
});

test('opens the Dashboard when no TV was found, and offers the list from there', async () => {
  await renderApp();

  await pressButtons('Scan QR', 'Scan bazzite', 'Open Dashboard', "See what's ready");

  expect(await screen.findByText('Add one to turn it on with a game')).toBeOnTheScreen();
});

test('gives the fix for the controller and for waking, and checks both again', async () => {
  const { simulatedBox } = await renderPairedApp();
  simulatedBox.input.hasUinputAccess = false;
  simulatedBox.hardware.setWakeOnLanEnabled(false);
  await pressButtons('Settings', /^What's ready/);
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: 'Copy armrest-agent setup' })).toHaveLength(2),
  );

  simulatedBox.input.hasUinputAccess = true;
  simulatedBox.hardware.setWakeOnLanEnabled(true);
  await pressButton('Check again');

  expect(await screen.findByLabelText(/^Controller\W+OK/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Waking\W+OK/)).toBeOnTheScreen();
});
