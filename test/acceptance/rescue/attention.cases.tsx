import { GAME_MODE_UNIT } from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { openTab, pressButton, pressButtons } from '../../support/app/userActions';
import { seedWatchedUnits } from '../../support/phone/seedWatchedUnits';

const ROLLBACK = 'Go back to the previous version';

function renderWithFailedService() {
  return renderPairedApp({
    prepareHome: (_, phone) => seedWatchedUnits(phone, ['user/sunshine.service']),
  });
}

test('a healthy box is not asked for its display status or its OS versions', async () => {
  const listRequests = recordAgentRequests('/v1/');
  await renderPairedApp();

  await waitFor(() => expect(listRequests()).toContain('/v1/last-shutdown'));

  expect(listRequests()).not.toContain('/v1/display');
  expect(listRequests()).not.toContain('/v1/os');
});

test('a crash loop shows a card, whose fix clears it', async () => {
  const { simulatedBox } = await renderPairedApp();
  simulatedBox.systemd.setUnitState(GAME_MODE_UNIT, 'crash-looping');
  await screen.findByText('Game Mode keeps crashing');
  expect(screen.getByText('Needs attention')).toBeOnTheScreen();

  await pressButtons('Restart display session', 'Restart session');

  await screen.findByText(/^Online/);
  expect(screen.queryByText('Game Mode keeps crashing')).toBeNull();
});

test('a bad update is rolled back after two confirmations, and the version is confirmed', async () => {
  const { simulatedBox } = await renderPairedApp({
    prepareHome: ({ pc }) => pc.os.installBrokenUpdate(),
  });
  await screen.findByText(/It began after Bazzite updated/);

  await pressButtons(ROLLBACK, 'Continue');
  await screen.findByText('Really go back from 44.20270105 to 44.20261228?');
  expect(simulatedBox.systemd.getRecordedActions()).toEqual([]);
  await pressButton('Yes, go back');

  await screen.findByText('Back on Bazzite 44.20261228');
  expect(screen.getByText(/^Automatic updates can bring 44.20270105 back/)).toBeOnTheScreen();
});

test('a rollback that succeeds shows no toast beside its notice', async () => {
  const { getRuntime } = await renderPairedApp({
    prepareHome: ({ pc }) => pc.os.installBrokenUpdate(),
  });
  const onToast = jest.fn();
  (await getRuntime()).toastStore.subscribe(({ toast }) => toast && onToast(toast));

  await pressButtons(ROLLBACK, 'Continue', 'Yes, go back');
  await screen.findByText('Back on Bazzite 44.20261228');

  expect(onToast).not.toHaveBeenCalled();
});

test('after a rollback fails, the card no longer suggests going back', async () => {
  const { simulatedBox } = await renderPairedApp({
    prepareHome: ({ pc }) => pc.os.installBrokenUpdate(),
  });
  simulatedBox.os.images.rollbackFault = 'command_fails';
  await screen.findByText(/If you go back/);

  await pressButtons(ROLLBACK, 'Continue', 'Yes, go back');

  await screen.findByRole('button', { name: 'Restart display session' });
  expect(screen.getByText(/^It began after Bazzite updated/)).not.toHaveTextContent(/go back/);
});

test('the rollback confirmation warns of a version that predates setup', async () => {
  await renderPairedApp({
    initialTab: 'Actions',
    prepareHome({ pc }) {
      pc.os.images.bootOrder[1].hasSetupFiles = false;
    },
  });

  await pressButton(ROLLBACK);

  expect(await screen.findByText(/until you run setup on the box again/)).toBeOnTheScreen();
});

test('Actions explains that a staged update blocks the rollback', async () => {
  await renderPairedApp({
    initialTab: 'Actions',
    prepareHome: ({ pc }) => pc.os.images.stageUpdate('working'),
  });

  expect(await screen.findByRole('button', { name: ROLLBACK, disabled: true })).toHaveTextContent(
    /A newer update is waiting/,
  );
});

test('a rollback is refused with its cause when an update was staged after it was offered', async () => {
  const { simulatedBox } = await renderPairedApp({ initialTab: 'Actions' });
  await pressButtons(ROLLBACK, 'Continue');
  simulatedBox.os.images.stageUpdate('working');

  await pressButton('Yes, go back');

  await screen.findByRole('button', { name: ROLLBACK, disabled: true });
  expect(screen.queryByText(/can't do that/)).toBeNull();
});

test('Actions shows that the previous version is selected when its reboot is blocked', async () => {
  const { simulatedBox } = await renderPairedApp({ initialTab: 'Actions' });
  simulatedBox.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying saves' };

  await pressButtons(ROLLBACK, 'Continue', 'Yes, go back');

  expect(
    await screen.findByText('Bazzite 44.20261214 starts at the next reboot'),
  ).toBeOnTheScreen();
});

test('a dismissed unclean shutdown stays dismissed, and the next one is shown', async () => {
  const { simulatedBox, restartApp } = await renderPairedApp({
    prepareHome: ({ pc }) => pc.os.restartBox('gpu_hang'),
  });
  await pressButtons(/The graphics driver hung/, 'Dismiss this notice');
  await waitFor(() => expect(screen.queryAllByText('Rebooted unexpectedly').length).toBe(0));

  restartApp();
  await screen.findAllByText('Running');
  await openTab('Actions');
  await openTab('Dashboard');
  expect(screen.queryByText('Rebooted unexpectedly')).toBeNull();
  await simulatedBox.os.restartBox('power_cut');

  expect(await screen.findByText(/No cause recorded/)).toBeOnTheScreen();
});

test('a failed service shows its cause, and restarts from its row', async () => {
  const { user } = await renderWithFailedService();
  await screen.findByText('4 min ago · Could not open encoder: no usable device');

  await user.press(screen.getAllByRole('button', { name: 'Restart sunshine' })[0]);
  await pressButton('Restart service');

  await screen.findByText('sunshine restarted');
  expect(screen.queryByText('sunshine failed')).toBeNull();
});

test('a service that did not stay running reads Failed before its toast appears', async () => {
  const { simulatedBox, getRuntime } = await renderWithFailedService();
  const { boxesStore, telemetryStore, toastStore, pollBox } = await getRuntime();
  const boxId = boxesStore.getState().activeBoxId;
  simulatedBox.systemd.failsRestartedServices = true;
  simulatedBox.machine.on('serviceRestarted', () => void pollBox(boxId));
  const readServices = jest.fn(
    () => telemetryStore.getState().liveStates[boxId].telemetry.services,
  );
  toastStore.subscribe(({ toast }) => toast && readServices());
  await openTab('Logs');

  await pressButtons('Restart sunshine', 'Restart service');
  await screen.findByText("sunshine didn't stay running.");

  expect(readServices).toHaveNthReturnedWith(1, [
    expect.objectContaining({ activeState: 'failed' }),
  ]);
  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

test('a service that fails again after its restart is reported with a link to its errors', async () => {
  const { simulatedBox } = await renderWithFailedService();
  simulatedBox.systemd.failsRestartedServices = true;
  await openTab('Logs');

  await pressButtons('Restart sunshine', 'Restart service');
  await screen.findByText("sunshine didn't stay running.");
  await pressButton('Show log');

  expect(await screen.findByRole('heading', { name: 'sunshine' })).toBeOnTheScreen();
});
