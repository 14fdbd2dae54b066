import '@armrest/mobile/src/locales/i18n';
import { readFileSync } from 'node:fs';
import { BAZZITE_PC, DOCKED_HANDHELD } from '@armrest/dev/simulatedBox/boxProfiles';
import { describeActionError } from '@armrest/mobile/src/services/actions/describeActionError';
import { runRollback } from '@armrest/mobile/src/services/actions/rollbackAction';
import { runAction } from '@armrest/mobile/src/services/agent/api/actions.api';
import { fetchOsStatus, fetchRollbackResult } from '@armrest/mobile/src/services/agent/api/os.api';
import { startPairedClient } from '../../support/agent/startPairedClient';
import { waitUntil } from '../../support/waitUntil';

async function startWithBrokenUpdate(profile = BAZZITE_PC) {
  const { simulatedBox: box, client } = await startPairedClient(profile);
  await box.os.installBrokenUpdate();
  const { targetId } = (await fetchOsStatus(client)).rollbackAction.versionChange;
  const requestRollback = () => runAction(client, 'roll-back-os', { targetId });
  const readRollbackError = () =>
    runRollback(client, new AbortController().signal, { targetId }).catch((error: unknown) =>
      describeActionError(error, 'roll-back-os', 'Den'),
    );

  async function rollBackAndReboot(): Promise<void> {
    const previousAgent = box.agent;
    await requestRollback();
    await waitUntil(() => box.isAgentRunning && box.agent !== previousAgent);
  }

  const countRollbackCommands = () =>
    box.systemd.getRecordedActions().filter((id) => id === 'roll-back-os').length;
  return {
    box,
    client,
    requestRollback,
    readRollbackError,
    rollBackAndReboot,
    countRollbackCommands,
  };
}

describe.each([
  ['Bazzite', BAZZITE_PC, '44.20270105', '44.20261228'],
  ['SteamOS', DOCKED_HANDHELD, '3.8.4 (20270105.1)', '3.8.4 (20261228.1)'],
])('%s', (osName, profile, newVersion, oldVersion) => {
  test('reports both versions, and that no session has worked since the update', async () => {
    const { client } = await startWithBrokenUpdate(profile);

    expect(await fetchOsStatus(client)).toMatchObject({
      unverifiedUpdateAt: expect.any(String),
      rollbackAction: {
        danger: 'destructive',
        isSupported: true,
        versionChange: { osName, bootedVersion: newVersion, targetVersion: oldVersion },
      },
    });
  });

  test('confirms the version after the reboot, and does not offer the newer one', async () => {
    const { client, rollBackAndReboot } = await startWithBrokenUpdate(profile);

    await rollBackAndReboot();

    expect(await fetchRollbackResult(client)).toMatchObject({
      hasSucceeded: true,
      bootedVersion: oldVersion,
      sourceVersion: newVersion,
    });
    expect(await fetchOsStatus(client)).toMatchObject({
      rollbackAction: null,
      unverifiedUpdateAt: null,
    });
  });

  test('a request that is repeated after the reboot changes nothing', async () => {
    const rescue = await startWithBrokenUpdate(profile);
    await rescue.rollBackAndReboot();

    expect(await rescue.requestRollback()).toBe('unchanged');
    expect(rescue.countRollbackCommands()).toBe(1);
  });

  test('reports a box that starts the same version again', async () => {
    const { box, client, rollBackAndReboot } = await startWithBrokenUpdate(profile);
    box.os.images.rollbackFault = 'no_effect';

    await rollBackAndReboot();

    expect(await fetchRollbackResult(client)).toMatchObject({
      hasSucceeded: false,
      bootedVersion: newVersion,
    });
  });

  test('succeeds after an inhibitor lock has blocked the first reboot', async () => {
    const { box, client, requestRollback, rollBackAndReboot } =
      await startWithBrokenUpdate(profile);
    box.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying files' };
    await expect(requestRollback()).rejects.toMatchObject({ errorCode: 'command_failed' });
    box.systemd.logind.inhibitor = null;

    await rollBackAndReboot();

    expect(await fetchRollbackResult(client)).toMatchObject({ hasSucceeded: true });
  });

  test('the error of a blocked reboot states that the previous version stays selected', async () => {
    const { box, readRollbackError } = await startWithBrokenUpdate(profile);
    box.systemd.logind.inhibitor = { name: 'Backup', reason: 'Copying files' };

    expect(await readRollbackError()).toBe(
      'The previous version will start at the next reboot. Den is still on. Backup is keeping it on: Copying files',
    );
  });

  test('the error of a failed selection does not mention the next reboot', async () => {
    const { box, readRollbackError } = await startWithBrokenUpdate(profile);
    box.os.images.rollbackFault = 'command_fails';

    expect(await readRollbackError()).toBe("Den didn't reboot into the previous version.");
  });

  test('a staged update blocks the rollback', async () => {
    const { box, client, requestRollback } = await startWithBrokenUpdate(profile);
    box.os.images.stageUpdate('working');

    expect((await fetchOsStatus(client)).rollbackAction.unsupportedReason).toBe('update_staged');
    await expect(requestRollback()).rejects.toMatchObject({ errorCode: 'unsupported' });
  });
});

test.each([
  { hasSetupFiles: true, losesPermissions: false },
  { hasSetupFiles: false, losesPermissions: true },
])(
  'a deployment with hasSetupFiles=$hasSetupFiles has losesPermissions=$losesPermissions',
  async ({ hasSetupFiles, losesPermissions }) => {
    const { simulatedBox, client } = await startPairedClient();
    simulatedBox.os.images.bootOrder[1].hasSetupFiles = hasSetupFiles;

    const { rollbackAction } = await fetchOsStatus(client);

    expect(rollbackAction.versionChange).toMatchObject({ losesPermissions });
  },
);

test('concurrent requests before the reboot run one rollback', async () => {
  const { box, requestRollback, countRollbackCommands } = await startWithBrokenUpdate();
  box.systemd.logind.powerFault = 'no_effect';

  await Promise.all([requestRollback(), requestRollback()]);

  expect(countRollbackCommands()).toBe(1);
});

test('the result is reported for one boot only', async () => {
  const { box, client, rollBackAndReboot } = await startWithBrokenUpdate();
  await rollBackAndReboot();

  await box.os.installBrokenUpdate();

  expect(await fetchRollbackResult(client)).toBeNull();
});

test.each([
  ['permission_denied', (box) => box.systemd.setPolkitDenied(true)],
  ['command_failed', (box) => (box.os.images.rollbackFault = 'command_fails')],
])('a rollback that fails with %s does not reboot', async (errorCode, injectFault) => {
  const { box, requestRollback } = await startWithBrokenUpdate();
  injectFault(box);

  await expect(requestRollback()).rejects.toMatchObject({ errorCode });
  expect(box.systemd.getRecordedActions()).not.toContain('reboot');
});

test.each([
  [{ targetId: 'default-0000.0' }, 'not_found'],
  [undefined, 'invalid_request'],
])('the body %j is refused with %s', async (body, errorCode) => {
  const { client } = await startPairedClient();

  await expect(runAction(client, 'roll-back-os', body)).rejects.toMatchObject({ errorCode });
});

test.each([
  ['a plain PC', BAZZITE_PC, (box) => box.machine.removeProgram('rpm-ostree')],
  [
    'SteamOS with a bad slot',
    DOCKED_HANDHELD,
    (box) => (box.os.images.bootOrder[1].isBootable = false),
  ],
  ['SteamOS with unreadable slots', DOCKED_HANDHELD, (box) => box.machine.removeProgram('rauc')],
])('%s has no rollback action', async (_, profile, changeBox) => {
  const { box, client } = await startWithBrokenUpdate(profile);
  changeBox(box);

  expect((await fetchOsStatus(client)).rollbackAction).toBeNull();
});

test.each([
  ['game', null],
  ['desktop', expect.any(String)],
] as const)(
  'after a minute of a %s session, unverifiedUpdateAt is %s',
  async (session, expected) => {
    const { box, client } = await startWithBrokenUpdate();
    box.systemd.setSession(session);

    await box.stopAgent();
    await box.startAgent();

    expect((await fetchOsStatus(client)).unverifiedUpdateAt).toEqual(expected);
  },
);

test('a damaged history file is left unchanged, and does not block the rollback', async () => {
  const { box, rollBackAndReboot } = await startWithBrokenUpdate();
  const path = `${box.profile.homeDirectory}/.config/armrest/os-history.json`;
  box.machine.writeFile(path, '{');

  await rollBackAndReboot();

  expect(box.systemd.getSession()).toBe('game');
  expect(readFileSync(box.machine.resolvePath(path), 'utf8')).toBe('{');
});
