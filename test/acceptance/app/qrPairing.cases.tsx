import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { setAppState } from '../../support/app/appLifecycle';
import { renderApp } from '../../support/app/renderApp';
import { findEnabledButton, pressButton } from '../../support/app/userActions';

async function renderScanner(options = {}) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('button', { name: 'Scan QR' }));
  return app;
}

async function scanText({ home, user }, text) {
  home.conditions.setState({ visibleQrCodes: [{ label: 'Scan code', text }] });
  await user.press(await screen.findByRole('button', { name: 'Scan code' }));
}

test('Welcome copies the setup command', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: /^Copy/ }));

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('chmod +x armrest-agent && ./armrest-agent setup');
});

test("pairs by the box's QR code and suggests its hostname as the name", async () => {
  const { user } = await renderScanner();

  await user.press(await screen.findByRole('button', { name: 'Scan bazzite' }));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('bazzite');
});

test('refuses a name of 41 characters', async () => {
  const { user } = await renderScanner();
  await user.press(await screen.findByRole('button', { name: 'Scan bazzite' }));

  await user.paste(await screen.findByLabelText('Name'), 'x'.repeat(41));
  await user.press(screen.getByRole('button', { name: 'Open Dashboard' }));

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test('reports a fingerprint that differs from the one in the code', async () => {
  const app = await renderScanner();
  const payload = await app.simulatedBox.openPairing();

  await scanText(app, JSON.stringify({ ...payload, fp: '0'.repeat(64) }));

  expect(await screen.findByText(/fingerprint doesn't match/)).toBeOnTheScreen();
});

test('reports a QR code of another product', async () => {
  const app = await renderScanner();

  await scanText(app, 'WIFI:S:Home;T:WPA;P:secret;;');

  expect(await screen.findByText("That isn't an Armrest QR code.")).toBeOnTheScreen();
});

test('reports an outdated code, and submits it only once', async () => {
  const app = await renderScanner();
  const outdatedText = JSON.stringify({
    ...(await app.simulatedBox.openPairing()),
    code: '111111',
  });
  const connectTls = jest.spyOn(app.phone.platform.sockets, 'connectTls');
  await scanText(app, outdatedText);
  await screen.findByText(/QR code has expired/);

  await pressButton('Scan again');
  await scanText(app, outdatedText);

  expect(screen.getByText(/QR code has expired/)).toBeOnTheScreen();
  expect(connectTls).toHaveBeenCalledTimes(1);
});

describe('a code that is scanned offline', () => {
  async function scanOffline() {
    const { home, phone } = await renderScanner({
      prepareHome: ({ conditions }) => conditions.setState({ isOffline: true }),
    });
    const connectTls = jest.spyOn(phone.platform.sockets, 'connectTls');
    await pressButton('Scan bazzite');
    await waitFor(() => expect(connectTls).toHaveBeenCalled());
    await screen.findByText(/^Point the camera/);
    return home;
  }

  test('leaves the offline notice as the only one', async () => {
    await scanOffline();

    expect(screen.getByRole('alert')).toHaveTextContent(/Connect to your home network/);
  });

  test('pairs when the camera still reports it after Wi-Fi has returned', async () => {
    const { conditions } = await scanOffline();
    act(() => conditions.setState({ isOffline: false }));

    await pressButton('Scan bazzite');

    expect(await screen.findByText('Box paired')).toBeOnTheScreen();
  });
});

test('shows a message when the pairing cannot be saved', async () => {
  const { user, home } = await renderScanner();
  home.conditions.setState({ isKeychainFailing: true });

  await user.press(await screen.findByRole('button', { name: 'Scan bazzite' }));

  expect(await screen.findByText(/couldn't save the pairing/)).toBeOnTheScreen();
});

test('offers the PIN when camera access is denied', async () => {
  const { user } = await renderScanner({
    prepareHome: ({ conditions }) => conditions.setState({ isCameraDenied: true }),
  });

  await user.press(await screen.findByRole('button', { name: 'Enter PIN instead' }));

  expect(await screen.findByText('PIN shown by bazzite')).toBeOnTheScreen();
});

test('starts the camera on a return from the system settings that allowed it', async () => {
  await renderScanner({
    prepareHome: ({ conditions }) => conditions.setState({ isCameraDenied: true }),
  });
  await pressButton('Open system settings');

  setAppState('background');
  setAppState('active');

  expect(await findEnabledButton('Scan bazzite')).toBeOnTheScreen();
});
