import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import * as z from 'zod';
import { isProgramInstalled } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { MDNS_PORT } from '../../host/mdns/interfaceResponder';
import { readStateFile, writeStateFile } from '../../state/stateFile';
import { runSudoCalls, type SudoCall } from '../permissions';

const STATE_FILE_NAME = 'firewall.json';
// sudo searches these directories, which the user's `$PATH` can lack.
const SUDO_PROGRAM_DIRECTORIES = ['/usr/sbin', '/usr/bin'];

/** Permission for one subnet to reach the agent. */
const firewallRuleSchema = z.discriminatedUnion('firewall', [
  z.object({ firewall: z.literal('ufw'), subnet: z.cidrv4() }),
  z.object({ firewall: z.literal('firewalld'), subnet: z.cidrv4(), zone: z.string() }),
]);
export type FirewallRule = z.infer<typeof firewallRuleSchema>;

/** The rules that `setup` has added. */
export function readAddedRules(host: LinuxHost): FirewallRule[] {
  const schema = z.object({ rules: z.array(firewallRuleSchema) });
  return readStateFile(host, STATE_FILE_NAME, schema)?.rules ?? [];
}

/** Records each added rule for `uninstall`. Resolves as `runSudoCalls` does. */
export async function addFirewallRules(
  host: LinuxHost,
  rules: FirewallRule[],
): Promise<string | null> {
  for (const rule of rules) {
    const errorMessage = await runSudoCalls(host, listRuleCalls(rule, 'add'));
    if (errorMessage) return errorMessage;
    writeStateFile(host, STATE_FILE_NAME, {
      rules: deduplicateRules([...readAddedRules(host), rule]),
    });
  }
  return null;
}

/** The calls that undo `addFirewallRules`, for each firewall that is still installed. */
export function listRuleRemovalCalls(host: LinuxHost): SudoCall[] {
  const sudoHost = { ...host, programDirectories: SUDO_PROGRAM_DIRECTORIES };
  return readAddedRules(host)
    .filter(({ firewall }) => isProgramInstalled(sudoHost, firewall))
    .flatMap((rule) => listRuleCalls(rule, 'remove'));
}

export function deduplicateRules(rules: FirewallRule[]): FirewallRule[] {
  return [...new Map(rules.map((rule) => [JSON.stringify(rule), rule])).values()];
}

export function formatRichRule(subnet: string, port: number, protocol: 'tcp' | 'udp'): string {
  return `rule family=ipv4 source address=${subnet} port port=${port} protocol=${protocol} accept`;
}

function listRuleCalls(rule: FirewallRule, operation: 'add' | 'remove'): SudoCall[] {
  const { subnet } = rule;
  if (rule.firewall === 'ufw') {
    // ufw's own `before.rules` already accepts mDNS.
    const commandId = operation === 'add' ? 'addUfwRule' : 'removeUfwRule';
    return [{ commandId, values: { subnet, port: String(DEFAULT_AGENT_PORT) } }];
  }
  const commandId = operation === 'add' ? 'addFirewalldRules' : 'removeFirewalldRules';
  const richRules = [
    formatRichRule(subnet, DEFAULT_AGENT_PORT, 'tcp'),
    formatRichRule(subnet, MDNS_PORT, 'udp'),
  ];
  // `--reload` would discard the user's other runtime rules, so both configurations are changed.
  return [
    { commandId, values: { zone: rule.zone, richRules, options: [] } },
    { commandId, values: { zone: rule.zone, richRules, options: '--permanent' } },
  ];
}
