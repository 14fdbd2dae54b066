import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { fetchOsStatus } from '@armrest/mobile/src/services/agent/api/os.api';
import { fetchSystemReport } from '@armrest/mobile/src/services/agent/api/report.api';
import { restartService } from '@armrest/mobile/src/services/agent/api/services.api';
import { ensureSetup, pairPhone, runWithPassword, waitForAgent } from './guest/guestAgent';
import { DOWNLOAD_PATH, runCheckedInGuest, runInGuest } from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';

const UNIT_DIRECTORY = '~/.config/systemd/user';
const POLKIT_RULE_PATH = '/etc/polkit-1/rules.d/40-armrest-agent-deck.rules';
const ROLLBACK_ACTION_ID = 'org.projectatomic.rpmostree1.rollback';
// The guest has no rpm-ostree, so this declares its action with the same default.
const ROLLBACK_POLICY = `<policyconfig><action id="${ROLLBACK_ACTION_ID}"><description>Rollback</description><message>Rollback</message><defaults><allow_any>auth_admin</allow_any></defaults></action></policyconfig>`;

let client: AgentClient;

function readInvocationId(unitName: string, scope = 'user'): Promise<string> {
  return runCheckedInGuest('deck', `systemctl --${scope} show -P InvocationID ${unitName}`);
}

async function requestRestart(unit: string) {
  await waitForAgent(client);
  return restartService(client, unit);
}

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
  await runCheckedInGuest('root', 'modprobe bluetooth && systemctl start bluetooth');
  await runCheckedInGuest(
    'deck',
    `cd ${UNIT_DIRECTORY}
    printf '[Service]\\nExecStart=sleep infinity\\n' | tee stream.service stopped.service plasma-test.service
    printf '[Service]\\nExecStart=sh -c "sleep 2; exit 1"\\n' > crashing.service
    printf '[Unit]\\nStartLimitIntervalSec=1h\\nStartLimitBurst=1\\n[Service]\\nExecStart=sleep infinity\\n' > limited.service
    ln -s plasma-test.service session-alias.service
    systemctl --user daemon-reload
    systemctl --user start stream plasma-test crashing limited
    systemctl --user kill --signal=KILL limited`,
  );
});

afterAll(async () => {
  client.closeConnections();
  await runCheckedInGuest(
    'deck',
    `systemctl --user stop stream plasma-test limited; systemctl --user reset-failed
    rm ${UNIT_DIRECTORY}/{stream,stopped,plasma-test,crashing,limited,session-alias}.service`,
  );
});

test.each([
  ['a running user service', 'user', 'stream.service'],
  ['a failed user service at its start limit', 'user', 'limited.service'],
  ['Bluetooth', 'system', 'bluetooth.service'],
])('restarts %s', async (_, scope, unitName) => {
  const previousId = await readInvocationId(unitName, scope);

  expect(await retryOnTimeout(() => requestRestart(`${scope}/${unitName}`))).toBe('completed');
  expect(await readInvocationId(unitName, scope)).not.toBe(previousId);
});

test('reports a service that fails 2 s after its restart', async () => {
  await expect(requestRestart('user/crashing.service')).rejects.toMatchObject({
    errorCode: 'command_failed',
  });
});

test.each([
  'system/systemd-networkd.service',
  'system/display-manager.service',
  'user/plasma-test.service',
  'user/session-alias.service',
  'user/stopped.service',
])('refuses %s', async (unit) => {
  await expect(retryOnTimeout(() => requestRestart(unit))).rejects.toMatchObject({
    errorCode: 'not_allowed',
  });
});

test('restarts its own service after the response', async () => {
  const previousId = await readInvocationId('armrest-agent.service');

  expect(await requestRestart('user/armrest-agent.service')).toBe('accepted');

  await waitForSuccess(async () => {
    expect(await readInvocationId('armrest-agent.service')).not.toBe(previousId);
  });
  await waitForAgent(client);
});

describe('the report', () => {
  async function fetchErrorMessages(): Promise<string[]> {
    return (await fetchSystemReport(client)).errorLines.map(({ message }) => message);
  }

  test('includes a failed service', async () => {
    expect(await waitForSuccess(fetchErrorMessages)).toContain(
      "crashing.service: Failed with result 'exit-code'.",
    );
  });

  test('redacts the user, the hostname and the address in an error', async () => {
    await runCheckedInGuest('deck', 'logger -p err "deck on guest lost 10.0.2.15"');

    await waitForSuccess(async () => {
      expect(await fetchErrorMessages()).toContain('[user] on [host] lost [address]');
    });
  });
});

test('Debian has no rollback action', async () => {
  expect((await retryOnTimeout(() => fetchOsStatus(client))).rollbackAction).toBeNull();
});

test('setup adds Bluetooth and the rollback to a rule that lacks them, as that of 1.1.0 does', async () => {
  const checkRollback = () =>
    runInGuest('deck', `pkcheck --action-id ${ROLLBACK_ACTION_ID} --process $$`);
  await runCheckedInGuest(
    'root',
    `echo '${ROLLBACK_POLICY}' > /usr/share/polkit-1/actions/org.projectatomic.rpmostree1.policy
    sed -i 's/,"bluetooth.service"//; /rpmostree1/d' ${POLKIT_RULE_PATH}
    systemctl restart polkit`,
  );
  expect((await checkRollback()).output).toContain('requires authentication');
  await expect(
    retryOnTimeout(() => requestRestart('system/bluetooth.service')),
  ).rejects.toMatchObject({
    errorCode: 'permission_denied',
  });

  await runWithPassword(`${DOWNLOAD_PATH} setup --yes`);

  expect((await checkRollback()).exitCode).toBe(0);
  expect(await retryOnTimeout(() => requestRestart('system/bluetooth.service'))).toBe('completed');
});
