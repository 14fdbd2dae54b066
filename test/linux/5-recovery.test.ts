import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import {
  ensureSetup,
  pairPhone,
  readInputState,
  restartAgent,
  waitForAgent,
} from './guest/guestAgent';
import { DOWNLOAD_PATH, INSTALLED_AGENT, runCheckedInGuest, runInGuest } from './guest/guestShell';
import { waitForSuccess } from './guest/retry';

const NEW_BUILD_PATH = '/opt/new-build';
const STATE_PATH = '/home/deck/.config/armrest/state.json';

let client: AgentClient;

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
  // A trailing byte makes a different file that runs the same program.
  await runCheckedInGuest(
    'root',
    `cp ${DOWNLOAD_PATH} ${NEW_BUILD_PATH} && echo >> ${NEW_BUILD_PATH}`,
  );
});

afterAll(() => client.closeConnections());

function readServiceProperty(propertyName: string): Promise<string> {
  return runCheckedInGuest(
    'deck',
    `systemctl --user show --value --property=${propertyName} armrest-agent`,
  );
}

test('systemd restarts a killed agent', async () => {
  await runCheckedInGuest('deck', 'systemctl --user kill --signal=KILL armrest-agent');

  await waitForAgent(client);

  expect(await readServiceProperty('NRestarts')).toBe('1');
});

describe('with a damaged state file', () => {
  beforeAll(async () => {
    await runCheckedInGuest(
      'deck',
      `cp ${STATE_PATH} /tmp/state.json && truncate --size=100 ${STATE_PATH}`,
    );
    await runCheckedInGuest('deck', 'systemctl --user restart armrest-agent');
    await waitForSuccess(() =>
      runCheckedInGuest('deck', "journalctl --user-unit=armrest-agent --grep='is damaged'"),
    );
    // The restart loop would compete with the tests for CPU.
    await runCheckedInGuest('deck', 'systemctl --user stop armrest-agent');
  });

  afterAll(async () => {
    await runCheckedInGuest('deck', `mv /tmp/state.json ${STATE_PATH}`);
    await restartAgent();
  });

  test.each(['status', 'setup'])('%s reports the file, which is kept', async (command) => {
    expect(await runInGuest('deck', `${INSTALLED_AGENT} ${command}`)).toEqual({
      exitCode: 1,
      output: expect.stringContaining(`State file is damaged: path=${STATE_PATH}`),
    });
    expect(await runCheckedInGuest('deck', `stat --format=%s ${STATE_PATH}`)).toBe('100');
  });
});

describe('on a full disk', () => {
  let secondClient: AgentClient;

  beforeAll(async () => {
    secondClient = await pairPhone();
    secondClient.closeConnections();
    // fallocate fails, and ext4 keeps the blocks that it got.
    await runInGuest('root', 'sync; fallocate --length=8G /filler');
    await restartAgent();
  });

  afterAll(async () => {
    secondClient.closeConnections();
    await runCheckedInGuest('root', 'rm --force /filler');
  });

  test('the agent starts and reports the disk as full', async () => {
    await waitForSuccess(async () => {
      const [disk] = (await fetchTelemetry(client, [])).disks;
      expect(disk.usedGb).toBe(disk.totalGb);
    });
  });

  test('the phone gets input devices', async () => {
    expect(await readInputState(client)).toBe('connected');
  });

  test('an upgrade names the cause and does not stop the running agent', async () => {
    const processId = await readServiceProperty('MainPID');

    expect(await runInGuest('deck', `${NEW_BUILD_PATH} setup`)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('no space left on device'),
    });

    expect(await readServiceProperty('MainPID')).toBe(processId);
    expect(await runCheckedInGuest('deck', `cmp ${DOWNLOAD_PATH} ~/.local/bin/*`)).toBe('');
  });

  test('pairing fails with disk_full', async () => {
    await expect(pairPhone()).rejects.toMatchObject({ errorCode: 'disk_full' });
  });

  describe('revoke-device', () => {
    let deviceId: string;
    let output: string;

    beforeAll(async () => {
      const lastRow = await runCheckedInGuest('deck', `${INSTALLED_AGENT} list-devices | tail -1`);
      [deviceId] = lastRow.split(' ');
      output = await runCheckedInGuest('deck', `${INSTALLED_AGENT} revoke-device ${deviceId}`);
    });

    test('warns that the change is not saved', () => {
      expect(output).toContain('not saved yet');
    });

    test('takes effect at once', async () => {
      await expect(fetchTelemetry(secondClient, [])).rejects.toMatchObject({
        errorCode: 'unauthorized',
      });
    });

    test('is saved once space is free', async () => {
      await runCheckedInGuest('root', 'rm /filler');

      await waitForSuccess(async () => {
        const matchCount = (await runInGuest('deck', `grep --count ${deviceId} ${STATE_PATH}`))
          .output;
        expect(matchCount).toBe('0');
      });
    });
  });
});

describe('after setup from another build', () => {
  beforeAll(() => runCheckedInGuest('deck', `${NEW_BUILD_PATH} setup`));

  test('the service runs that build', async () => {
    const processId = await readServiceProperty('MainPID');

    expect(await runCheckedInGuest('deck', `cmp ${NEW_BUILD_PATH} /proc/${processId}/exe`)).toBe(
      '',
    );
  });

  test('the phone is still paired', async () => {
    expect(await waitForAgent(client)).toMatchObject({ hostname: 'guest' });
  });
});
