import { AgentError } from '@armrest/mobile/src/services/agent/agentError';
import * as controllersApi from '@armrest/mobile/src/services/agent/api/controllers.api';
import { colors } from '@armrest/mobile/src/theme';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButton, pressButtons } from '../../support/app/userActions';
import { registerCleanup } from '../../support/cleanup';

async function renderWithTwoPads(initialScreen = undefined) {
  const { simulatedBox } = await renderPairedApp({
    initialScreen,
    prepareHome({ pc }) {
      pc.controllers.setPadOn('DualSense', true);
      pc.controllers.setPadOn('Xbox', true);
    },
  });
  return simulatedBox.controllers;
}

test('the Dashboard shows a low battery in amber', async () => {
  await renderWithTwoPads();

  expect(await screen.findByText('Xbox 12%')).toHaveStyle({ color: colors.caution });
  expect(screen.getByText('DualSense 80%')).toHaveStyle({ color: colors.textSecondary });
});

test('the tile in Actions opens the list while no pad is connected', async () => {
  await renderPairedApp({ initialTab: 'Actions' });

  await pressButton('Controllers');

  expect(await screen.findByText('No controller is connected')).toBeOnTheScreen();
});

describe('while the read after a failed first read is pending', () => {
  async function renderPendingRead() {
    const fetchSpy = jest
      .spyOn(controllersApi, 'fetchControllers')
      .mockRejectedValueOnce(new AgentError('unreachable', 'Connection refused'))
      .mockReturnValue(new Promise(() => undefined));
    registerCleanup(() => fetchSpy.mockRestore());
    const app = await renderPairedApp({ initialScreen: 'BoxControllers' });
    await waitFor(() => expect(fetchSpy).toHaveBeenCalledTimes(2));
    return app;
  }

  test('the cause stays on screen', async () => {
    await renderPendingRead();

    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByText(/^Can't reach the box/)).toBeOnTheScreen();
  });

  test('a failure from before an outage gives way to the skeleton', async () => {
    const { home } = await renderPendingRead();
    home.conditions.setState({ isOffline: true });
    await screen.findByText('Connect to your home network');

    home.conditions.setState({ isOffline: false });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

test('states a failure of both lists once', async () => {
  const { simulatedBox } = await renderPairedApp({ initialScreen: 'BoxControllers' });
  await screen.findByText('8BitDo Pro 2');

  await simulatedBox.stopAgent();
  await screen.findByText("Couldn't load the controllers");

  expect(screen.queryByText(/^Bluetooth on the box didn't answer/)).toBeNull();
});

test('reports a pairing that stored no key as failed, and pairs at the next attempt', async () => {
  const controllers = await renderWithTwoPads('BoxControllers');
  controllers.pairingFault = 'no_key';
  await pressButtons(/^Pair a controller/, 'Pair Pro Controller');
  await screen.findByText(/^Pro Controller didn't pair/);
  controllers.pairingFault = 'none';

  await pressButton('Pair Pro Controller');

  expect(await screen.findByText('Pro Controller is paired')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Battery: OK')).toBeOnTheScreen();
});

test('reports a pairing that fails after the sheet was closed', async () => {
  const controllers = await renderWithTwoPads('BoxControllers');
  controllers.pairingFault = 'no_key';

  await pressButtons(/^Pair a controller/, 'Pair Pro Controller', 'Close');

  expect(await screen.findByText(/^Pro Controller didn't pair/)).toBeOnTheScreen();
});

test('closing the sheet stops the scan', async () => {
  const controllers = await renderWithTwoPads('BoxControllers');
  await pressButton(/^Pair a controller/);
  await screen.findByText('Pro Controller');

  await pressButton('Cancel');

  await waitFor(() => expect(controllers.isScanning).toBe(false));
});

test('connects a paired pad once it is turned on', async () => {
  const controllers = await renderWithTwoPads('BoxControllers');
  await pressButton('Connect 8BitDo Pro 2');
  await screen.findByText(/^8BitDo Pro 2 didn't connect/);
  controllers.getDevice('8BitDo').power = 'on';

  await pressButton('Connect 8BitDo Pro 2');

  expect(await screen.findByText('8BitDo Pro 2 is connected')).toBeOnTheScreen();
});

test('forgets a pad after a confirmation', async () => {
  const controllers = await renderWithTwoPads();
  await pressButton(/^2 controllers/);

  await pressButtons('Edit', 'Forget DualSense', 'Forget controller');

  await waitFor(() => expect(screen.queryByText('DualSense')).not.toBeOnTheScreen());
  expect(controllers.getDevice('DualSense').isBonded).toBe(false);
});
