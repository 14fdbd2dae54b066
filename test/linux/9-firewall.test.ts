// The blocks run in order, with the real ufw.
import { createNodeSockets } from '@armrest/dev/network/nodeSockets';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import {
  createGuestNetwork,
  pairPhone,
  runWithPassword,
  setAccountPassword,
  waitForAgent,
} from './guest/guestAgent';
import { DOWNLOAD_PATH, INSTALLED_AGENT, runCheckedInGuest } from './guest/guestShell';

const SSH_RULE = 'ufw allow 22/tcp';

beforeAll(() => runCheckedInGuest('root', `${SSH_RULE} && ufw --force enable`));

afterAll(() => runCheckedInGuest('root', 'ufw disable'));

async function listRules(): Promise<string[]> {
  return (await runCheckedInGuest('root', 'ufw show added')).match(/^ufw .*/gm);
}

describe('setup that may not open the port', () => {
  let output: string;

  beforeAll(async () => {
    await setAccountPassword();
    // Without a terminal, each prompt is declined.
    output = await runCheckedInGuest('deck', `${DOWNLOAD_PATH} setup`);
  });

  test('ends on a warning about the firewall', () => {
    expect(output).toMatch(/PIN +\d{6}.*! Firewall +ufw is on/s);
  });

  test('leaves the port blocked', async () => {
    const [ip, port] = ['127.0.0.1', DEFAULT_AGENT_PORT];
    const sockets = createNodeSockets(createGuestNetwork({ ip, port }));

    await expect(sockets.connectTls({ host: ip, port, timeoutMs: 5000 })).rejects.toThrow(
      'timed out',
    );
  });
});

describe('setup that may open the port', () => {
  let output: string;

  beforeAll(async () => {
    ({ output } = await runWithPassword(`${INSTALLED_AGENT} setup --yes`));
  });

  test("adds one rule, for the box's subnet", async () => {
    expect(await listRules()).toEqual([
      "ufw allow from 10.0.2.0/24 to any port 8747 proto tcp comment 'armrest-agent'",
      SSH_RULE,
    ]);
  });

  test('passes the firewall check', () => {
    expect(output).toContain('✓ Firewall');
  });

  test('lets a phone pair', async () => {
    const client = await pairPhone();

    const info = await waitForAgent(client).finally(() => client.closeConnections());

    expect(info.hostname).toBe('guest');
  });
});

test('uninstall removes that rule and no other', async () => {
  await runWithPassword(`${INSTALLED_AGENT} uninstall --yes`);

  expect(await listRules()).toEqual([SSH_RULE]);
});
