import { screen, waitFor } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { openTab, pressButtons } from '../../support/app/userActions';

async function renderWithCecTv() {
  const app = await renderPairedApp({
    initialTab: 'Remote',
    prepareHome: ({ pc }) => pc.cec.setAdapterPresent(true),
  });
  await pressButtons('Add TV', 'The TV on Living room');
  await screen.findByText('Box on this TV');
  await pressButtons('Go back');
  return { ...app, tv: app.simulatedBox.cec.tv };
}

test('adds the TV with no pairing, and the rocker controls it', async () => {
  const { tv } = await renderWithCecTv();

  await pressButtons('TV volume up');

  await waitFor(() => expect(tv.pressedKeys).toEqual(['tv:volume-up']));
});

test("shows the box's fault as the reason why the TV cannot be controlled", async () => {
  const { simulatedBox } = await renderWithCecTv();

  simulatedBox.revokeAllDevices();

  expect(await screen.findByRole('button', { name: 'Pair again' })).toBeOnTheScreen();
});

test('Sleep turns the TV off while the box can still reach it', async () => {
  const { tv, simulatedBox } = await renderWithCecTv();
  await openTab('Actions');
  await pressButtons('Sleep');
  await screen.findByText('Turn off Living room TV now');

  await pressButtons('Put to sleep');

  await waitFor(() => expect(simulatedBox.power.state).toBe('asleep'));
  expect(tv.powerState).toBe('standby');
});
