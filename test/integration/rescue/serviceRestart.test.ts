import { restartService } from '@armrest/mobile/src/services/agent/api/services.api';
import { startPairedClient } from '../../support/agent/startPairedClient';
import { installVirtualClock } from '../../support/virtualClock';

beforeEach(installVirtualClock);

const listRestartCommands = ({ machine }) =>
  machine.recordedCommands.filter((argv) => argv.includes('restart'));

test.each(['user/sunshine.service', 'user/wireplumber.service', 'system/bluetooth.service'])(
  'two concurrent requests restart %s once',
  async (unit) => {
    const { simulatedBox, client } = await startPairedClient();

    const outcomes = await Promise.all([
      restartService(client, unit),
      restartService(client, unit),
    ]);

    expect(outcomes).toEqual(['completed', 'completed']);
    expect(listRestartCommands(simulatedBox)).toHaveLength(1);
  },
);

test.each([
  ['system/NetworkManager.service', 'not_allowed'],
  ['system/display-manager.service', 'not_allowed'],
  ['user/gamescope-session-plus@steam.service', 'not_allowed'],
  ['user/steam-launcher.service', 'not_allowed'],
  ['user/plasma-kwin_wayland.service', 'not_allowed'],
  ['user/org.gnome.Shell@wayland.service', 'not_allowed'],
  ['user/dbus-broker.service', 'not_allowed'],
  ['user/syncthing.service', 'not_allowed'],
  ['user/missing.service', 'not_found'],
  ['user/*.service', 'invalid_request'],
])('refuses %s with %s', async (unit, errorCode) => {
  const { simulatedBox, client } = await startPairedClient();

  await expect(restartService(client, unit)).rejects.toMatchObject({ errorCode });
  expect(listRestartCommands(simulatedBox)).toEqual([]);
});

test('reports a service that fails after systemctl has exited with 0', async () => {
  const { simulatedBox, client } = await startPairedClient();
  simulatedBox.systemd.failsRestartedServices = true;

  await expect(restartService(client, 'user/sunshine.service')).rejects.toMatchObject({
    errorCode: 'command_failed',
  });
});

test('reports a running service that exits with 0 after its restart', async () => {
  const { simulatedBox, client } = await startPairedClient();
  const { machine, systemd } = simulatedBox;
  systemd.setUnitState('user/sunshine.service', 'running');
  machine.once('serviceRestarted', (unit) => systemd.setUnitState(unit, 'stopped'));

  await expect(restartService(client, 'user/sunshine.service')).rejects.toMatchObject({
    errorCode: 'command_failed',
  });
});

test('completes when a failed oneshot service exits with 0', async () => {
  const { simulatedBox, client } = await startPairedClient();
  const { machine, systemd } = simulatedBox;
  systemd.setUnitState('user/backup.service', 'failed');
  machine.once('serviceRestarted', (unit) => systemd.setUnitState(unit, 'stopped'));

  expect(await restartService(client, 'user/backup.service')).toBe('completed');
});
