import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { IPv4 } from 'ipaddr.js';
import { runCheckedCommand, runCommand } from '../../commands/runCommand';
import { readHostFile } from '../../host/hostFiles';
import { listLanAddresses } from '../../host/lanAddresses';
import type { InterfaceAddress, LinuxHost } from '../../host/linuxHost.types';
import { readUnitProperties } from '../../services/unitStates';
import { deduplicateRules, formatRichRule, type FirewallRule } from './firewallRules';

const UFW_ENABLED_PATTERN = /^ENABLED=yes/m;

export interface FirewallState {
  name: FirewallRule['firewall'];
  /** False when only root can read the rules. Each rule then counts as missing. */
  isReadable: boolean;
  missingRules: FirewallRule[];
}

/** Resolves to null when neither firewalld nor ufw is on. */
export async function readFirewallState(host: LinuxHost): Promise<FirewallState | null> {
  const [firewalld] = await readUnitProperties(host, ['system/firewalld.service']);
  if (firewalld?.activeState === 'active') return readFirewalldState(host);
  const ufwConfig = (await readHostFile(host, '/etc/ufw/ufw.conf')) ?? '';
  return UFW_ENABLED_PATTERN.test(ufwConfig) ? readUfwState(host) : null;
}

async function readUfwState(host: LinuxHost): Promise<FirewallState> {
  const ruleLines = (await readHostFile(host, '/etc/ufw/user.rules'))?.split('\n');
  const hasRule = (matches: string) =>
    ruleLines?.includes(`-A ufw-user-input ${matches} -j ACCEPT`);
  const portMatch = `-p tcp --dport ${DEFAULT_AGENT_PORT}`;
  const missingRules = listLanAddresses(host)
    .map(formatSubnet)
    .filter((subnet) => ![portMatch, `-s ${subnet}`, `${portMatch} -s ${subnet}`].some(hasRule))
    .map((subnet): FirewallRule => ({ firewall: 'ufw', subnet }));
  return {
    name: 'ufw',
    isReadable: ruleLines !== undefined,
    missingRules: deduplicateRules(missingRules),
  };
}

async function readFirewalldState(host: LinuxHost): Promise<FirewallState> {
  // Where polkit requires a password for a query, firewall-cmd would open a dialog on the TV.
  const values = { processId: String(process.pid) };
  const isReadable = (await runCommand(host, 'checkFirewalldAccess', { values })).exitCode === 0;

  const missingRules: FirewallRule[] = [];
  for (const address of listLanAddresses(host)) {
    const subnet = formatSubnet(address);
    const zone = await readFirewalldZone(host, address.interfaceName);
    const isAllowed = isReadable && (await isAllowedInZone(host, zone, subnet));
    if (!isAllowed) missingRules.push({ firewall: 'firewalld', subnet, zone });
  }
  return { name: 'firewalld', isReadable, missingRules: deduplicateRules(missingRules) };
}

async function readFirewalldZone(host: LinuxHost, interfaceName: string): Promise<string> {
  const { exitCode, stdout } = await runCommand(host, 'readInterfaceZone', {
    values: { interfaceName },
  });
  // The default zone applies to an interface that is bound to no zone.
  return (exitCode === 0 ? stdout : await runCheckedCommand(host, 'readDefaultZone')).trim();
}

async function isAllowedInZone(host: LinuxHost, zone: string, subnet: string): Promise<boolean> {
  const richRule = formatRichRule(subnet, DEFAULT_AGENT_PORT, 'tcp');
  const values = { zone, richRule, port: String(DEFAULT_AGENT_PORT) };
  const results = await Promise.all([
    runCommand(host, 'queryFirewalldPort', { values }),
    runCommand(host, 'queryFirewalldRule', { values }),
  ]);
  return results.some(({ exitCode }) => exitCode === 0);
}

function formatSubnet({ address, prefixLength }: InterfaceAddress): string {
  const networkAddress = IPv4.networkAddressFromCIDR(`${address}/${prefixLength}`);
  return `${networkAddress.toString()}/${prefixLength}`;
}
