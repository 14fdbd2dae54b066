// The blocks run in order on one account, with no logout or reboot between them.
import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { runAction } from '@armrest/mobile/src/services/agent/api/actions.api';
import { fetchLogPage } from '@armrest/mobile/src/services/agent/api/logs.api';
import { pairWithAgent } from '@armrest/mobile/src/services/pairing/pairing.service';
import { createNodeNetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { AGENT_VERSION } from '@armrest/agent/src/agentVersion';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import {
  createGuestNetwork,
  pairPhone,
  PASSWORD,
  readInputState,
  setAccountPassword,
  SUDO_PROMPT,
} from './guest/guestAgent';
import {
  DOWNLOAD_PATH,
  INSTALLED_AGENT,
  runCheckedInGuest,
  runInGuest,
  startOnTerminal,
} from './guest/guestShell';
import { retryOnTimeout } from './guest/retry';

const SETUP_COMMAND = `${DOWNLOAD_PATH} setup`;
const LIST_SYSTEM_FILES_COMMAND = "find /etc -name '*armrest*' | sort";

let client: AgentClient;

afterAll(() => client.closeConnections());

function fetchSystemLog() {
  return retryOnTimeout(() => fetchLogPage(client, { unit: 'system/ssh.service', cursor: null }));
}

describe('before setup', () => {
  test.each([
    ['--version', AGENT_VERSION],
    ['--help', 'install or upgrade the agent'],
  ])('%s prints "%s"', async (option, expectedText) => {
    expect(await runCheckedInGuest('deck', `${DOWNLOAD_PATH} ${option}`)).toContain(expectedText);
  });

  test('setup refuses to run as root', async () => {
    expect(await runInGuest('root', SETUP_COMMAND)).toEqual({
      exitCode: 1,
      output: expect.stringContaining('without sudo'),
    });
  });

  test('status fails and names setup as the fix', async () => {
    expect(await runInGuest('deck', `${DOWNLOAD_PATH} status`)).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/✗ Service +Not installed\s+Fix: armrest-agent setup/),
    });
  });
});

describe('setup on an account without a password', () => {
  let output: string;

  beforeAll(async () => {
    ({ output } = await startOnTerminal('deck', SETUP_COMMAND).result);
  });

  test('prints each missing permission with its command', () => {
    expect(output).toMatch(/Set one with "passwd".*✗ uinput.*✗ Journal.*✗ polkit/s);
  });

  test('ends on a QR code and a PIN that pairs', async () => {
    const [, pin, ip] = /█.*PIN +(\d{6}).*\(([\d.]+)\)\s+Expires +[\d:]+$/s.exec(output);
    const target = { ip, port: DEFAULT_AGENT_PORT };
    const platform = {
      ...createNodeNetworkServices(createGuestNetwork(target)),
      deviceName: 'Phone',
    };

    const { hostname } = await retryOnTimeout(() => pairWithAgent(platform, target, pin));

    expect(hostname).toBe('guest.local');
  });

  test('puts armrest-agent on the PATH of a new terminal', async () => {
    const terminal = startOnTerminal('deck', "bash -ic 'command -v armrest-agent'");

    expect((await terminal.result).output).toBe('/home/deck/.local/bin/armrest-agent');
  });
});

describe('setup with sudo declined', () => {
  beforeAll(async () => {
    await setAccountPassword();
    const terminal = startOnTerminal('deck', SETUP_COMMAND);
    await terminal.answerPrompt('Continue with sudo?', 'n');
    await terminal.result;
    client = await pairPhone();
  });

  test('writes nothing under /etc', async () => {
    expect(await runCheckedInGuest('root', LIST_SYSTEM_FILES_COMMAND)).toBe('');
  });

  test('the agent reports that input is unavailable', async () => {
    expect(await readInputState(client)).toBe('unavailable');
  });

  test('the agent reports that the system log is denied, not empty', async () => {
    await expect(fetchSystemLog()).rejects.toMatchObject({ errorCode: 'permission_denied' });
  });

  test.each(['restart-display-session', 'reboot'] as const)(
    'the agent reports that %s is denied',
    async (actionId) => {
      await expect(retryOnTimeout(() => runAction(client, actionId))).rejects.toMatchObject({
        errorCode: 'permission_denied',
      });
    },
  );
});

describe('setup with sudo', () => {
  let description: string;

  beforeAll(async () => {
    const terminal = startOnTerminal('deck', `${INSTALLED_AGENT} setup`);
    await terminal.answerPrompt('Continue with sudo?', '');
    description = terminal.output;
    await terminal.answerPrompt(SUDO_PROMPT, PASSWORD);
    await terminal.result;
  });

  test('writes exactly the files that it named first', async () => {
    const writtenPaths = (await runCheckedInGuest('root', LIST_SYSTEM_FILES_COMMAND)).split('\n');

    expect(description.match(/\/etc\/\S+/g).sort()).toEqual(writtenPaths);
  });

  test('the paired phone gets input devices', async () => {
    expect(await readInputState(client)).toBe('connected');
  });

  test('the paired phone reads the system log', async () => {
    expect((await fetchSystemLog()).lines).not.toEqual([]);
  });

  test('status passes', async () => {
    const output = await runCheckedInGuest('deck', `${INSTALLED_AGENT} status`);

    expect(output).toMatch(/✓ Service.*✓ Port.*✓ Firewall.*✓ uinput.*✓ Journal.*✓ polkit/s);
  });
});
