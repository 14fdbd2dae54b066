import { rmSync } from 'node:fs';
import { resolveHostPath } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { createSetupHost, listCommandLines } from '../../testing/createSetupHost';
import { runCli } from '../../testing/runCli';
import { setUpBox } from '../../testing/setUpBox';
import { formatUnitBlock } from '../../testing/unitBlock';
import { checkFirewall } from '../checks/firewallCheck';

const UFW_PATH = '/usr/sbin/ufw';
const UFW_RULE = 'allow from 127.0.1.0/24 to any port 8747 proto tcp comment armrest-agent';
const RICH_RULES = [
  'rule family=ipv4 source address=127.0.1.0/24 port port=8747 protocol=tcp accept',
  'rule family=ipv4 source address=127.0.1.0/24 port port=5353 protocol=udp accept',
];
const NO_REPLY = { exitCode: 1, stdout: 'no\n' };

afterEach(() => jest.restoreAllMocks());

/** Without `ruleMatches` the rules are unreadable, as on Debian and Ubuntu. */
function createUfwHost(ruleMatches?: string, replies = {}): LinuxHost {
  const rulesFile = { '/etc/ufw/user.rules': `-A ufw-user-input ${ruleMatches} -j ACCEPT\n` };
  const files = { [UFW_PATH]: '', '/etc/ufw/ufw.conf': 'ENABLED=yes\n' };
  return createSetupHost(ruleMatches ? { ...files, ...rulesFile } : files, replies);
}

function createFirewalldHost(replies = {}): LinuxHost {
  return createSetupHost(
    { '/usr/bin/firewalld': '' },
    {
      '-- firewalld.service': formatUnitBlock(),
      '--get-zone-of-interface=eth0': 'home\n',
      '--get-default-zone': 'public\n',
      '--query-port': NO_REPLY,
      '--query-rich-rule': NO_REPLY,
      ...replies,
    },
  );
}

function listFirewallCalls(host: LinuxHost): string[] {
  return listCommandLines(host, 'sudo').filter((line) => /^sudo (ufw|firewall-cmd)/.test(line));
}

function listFirewalldCalls(operation: string): string[] {
  const options = RICH_RULES.map((rule) => `--${operation}-rich-rule=${rule}`).join(' ');
  return [
    `sudo firewall-cmd --zone=home ${options}`,
    `sudo firewall-cmd --permanent --zone=home ${options}`,
  ];
}

describe.each([
  ['ufw', createUfwHost, [`sudo ufw prepend ${UFW_RULE}`], [`sudo ufw delete ${UFW_RULE}`]],
  ['firewalld', createFirewalldHost, listFirewalldCalls('add'), listFirewalldCalls('remove')],
])('with %s', (_name, createHost, additionCalls, removalCalls) => {
  test("setup opens the port to the box's subnet, and uninstall closes it", async () => {
    const host = createHost();

    await setUpBox(host);
    await runCli(host, 'uninstall', '--yes');

    expect(listFirewallCalls(host)).toEqual([...additionCalls, ...removalCalls]);
  });
});

describe('setup', () => {
  test('adds no rule when declined, and prints a warning below the PIN', async () => {
    const host = createUfwHost();

    const output = await setUpBox(host, (question) => Promise.resolve(question.includes('sudo')));

    expect(listFirewallCalls(host)).toEqual([]);
    expect(output).toMatch(/PIN +135790.*! Firewall +ufw is on/s);
  });

  test('does not record a rule that ufw rejected', async () => {
    const host = createUfwHost(undefined, {
      'sudo ufw': { exitCode: 1, stderr: 'ERROR: initcaps' },
    });

    expect(await setUpBox(host)).toMatch(/ERROR: initcaps.*! Firewall/s);
  });

  test('adds no rule to a firewalld zone that opens the port, as on SteamOS', async () => {
    const host = createFirewalldHost({ '--query-port': 'yes\n' });

    await setUpBox(host);

    expect(listFirewallCalls(host)).toEqual([]);
  });

  test('uses the default zone for an interface without one', async () => {
    const host = createFirewalldHost({ '--get-zone-of-interface=eth0': { exitCode: 2 } });

    await setUpBox(host);

    expect(listFirewallCalls(host)[0]).toContain('--zone=public');
  });
});

test('uninstall skips a firewall that has been removed', async () => {
  const host = createUfwHost();
  await setUpBox(host);
  rmSync(resolveHostPath(host, UFW_PATH));

  await runCli(host, 'uninstall', '--yes');

  expect(listFirewallCalls(host)).toEqual([`sudo ufw prepend ${UFW_RULE}`]);
});

describe('status', () => {
  test.each([
    ['-p tcp --dport 8747', 'passed'],
    ['-p tcp --dport 8747 -s 127.0.1.0/24', 'passed'],
    ['-s 127.0.1.0/24', 'passed'],
    ['-p tcp --dport 8747 -s 127.0.2.0/24', 'warning'],
    ['-p tcp --dport 22', 'warning'],
  ])('of the ufw rule "%s" is %s', async (ruleMatches, status) => {
    expect(await checkFirewall(createUfwHost(ruleMatches))).toMatchObject({ status });
  });

  test('passes when firewalld has the rule of setup', async () => {
    const host = createFirewalldHost({ '--query-rich-rule': 'yes\n' });

    expect(await checkFirewall(host)).toMatchObject({ status: 'passed' });
  });

  test('warns after the box has moved to another subnet', async () => {
    const host = createUfwHost();
    await setUpBox(host);
    const [address] = host.listInterfaceAddresses();

    host.listInterfaceAddresses = () => [{ ...address, address: '127.0.2.20' }];

    expect(await checkFirewall(host)).toMatchObject({ status: 'warning' });
  });

  test('does not query a firewalld that would prompt for a password', async () => {
    const host = createFirewalldHost({ pkcheck: { exitCode: 2 } });

    await checkFirewall(host);

    expect(listCommandLines(host, 'firewall-cmd').join()).not.toContain('--query');
  });
});
