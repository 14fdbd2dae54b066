import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { screen, waitFor } from '@testing-library/react-native';
import { renderController } from '../../support/app/renderController';
import { openTab, pressButton } from '../../support/app/userActions';

async function renderDiagnostics(options = {}) {
  const app = await renderController(options);
  await pressButton('Diagnostics');
  return app;
}

test('a healthy connection shows mDNS, its latency and no error', async () => {
  await renderDiagnostics();

  expect(await screen.findByText('mDNS')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ ms$/)).toBeOnTheScreen();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByText('None')).toBeOnTheScreen();
});

test('the channel stays open between Controller, the large pad, Diagnostics and Remote', async () => {
  await renderController();
  const closeChannel = jest.spyOn(InputChannel.prototype, 'closeChannel');

  await pressButton('Large pad');
  await screen.findByLabelText('Exit large pad');
  await pressButton('Diagnostics');
  await pressButton('Go back');
  await pressButton('Exit large pad');
  await openTab('Remote');

  expect(closeChannel).not.toHaveBeenCalled();
});

test('the channel closes on the Dashboard', async () => {
  await renderController();
  const closeChannel = jest.spyOn(InputChannel.prototype, 'closeChannel');

  await openTab('Dashboard');

  expect(closeChannel).toHaveBeenCalled();
});

test('Deep reset resolves the address again and recreates the devices', async () => {
  const { home, input } = await renderDiagnostics();
  home.network.setMdnsBlocked(true);

  await pressButton('Deep reset');

  expect(await screen.findByText('Fallback IP')).toBeOnTheScreen();
  // Diagnostics needs no pad, so only the mouse and the keyboard are created again.
  await waitFor(() =>
    expect(input.getDeviceCounts()).toEqual({ createdCount: 5, destroyedCount: 3 }),
  );
});

test('a recovered outage leaves its error and one reconnect', async () => {
  const { simulatedBox } = await renderDiagnostics();

  await simulatedBox.stopAgent();
  await screen.findByText('Reconnecting');
  await simulatedBox.startAgent();
  await screen.findByText('Connected');

  expect(screen.getByLabelText('Reconnects')).toHaveAccessibilityValue({ text: '1' });
  expect(screen.getByText(/stopped answering|Can't reach the box/)).toBeOnTheScreen();
});

test('an unreachable box has one error with its time, and only a last known address', async () => {
  const { simulatedBox } = await renderDiagnostics();

  await simulatedBox.stopAgent();

  expect(await screen.findByText('Last known')).toBeOnTheScreen();
  expect(screen.getByText(/\d\d:\d\d:\d\d$/)).toBeOnTheScreen();
});

test("a revoked box's channel reads Not connected while its agent is down", async () => {
  const { simulatedBox } = await renderController();
  await openTab('Dashboard');
  simulatedBox.revokeAllDevices();
  await screen.findByText('Revoked');
  await simulatedBox.stopAgent();

  await pressButton('Settings');
  await pressButton('Diagnostics');

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

test('after the trial ends Diagnostics connects and offers no input', async () => {
  const { home, input } = await renderController();
  home.conditions.setState({ clockOffsetMs: 8 * 24 * 60 * 60 * 1000 });

  await pressButton('Settings');
  await pressButton('Diagnostics');
  await screen.findByText('Connected');

  expect(screen.queryByLabelText('A', { includeHiddenElements: true })).toBeNull();
  expect(input.getButtonEdges()).toEqual([]);
});
