import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { listLanAddresses } from '../../host/lanAddresses';
import type { LinuxHost } from '../../host/linuxHost.types';
import { readAddedRules } from '../firewall/firewallRules';
import { readFirewallState } from '../firewall/firewallState';
import type { CheckResult } from './check.types';

export async function checkFirewall(host: LinuxHost): Promise<CheckResult> {
  const firewall = await readFirewallState(host);
  if (!firewall) return { status: 'passed', summary: 'Neither firewalld nor ufw is on' };

  const { name, isReadable, missingRules } = firewall;
  if (listLanAddresses(host).length === 0) {
    const fix = 'Connect the box to your home network, then run "armrest-agent setup".';
    return { status: 'warning', summary: `${name} is on, and the box has no network`, fix };
  }
  if (missingRules.length === 0) {
    return { status: 'passed', summary: `${name} allows port ${DEFAULT_AGENT_PORT}` };
  }
  const addedRules = readAddedRules(host);
  const hasAddedAllRules = missingRules.every((rule) =>
    addedRules.some((addedRule) => isDeepStrictEqual(addedRule, rule)),
  );
  if (!isReadable && hasAddedAllRules) {
    return { status: 'passed', summary: `Setup opened port ${DEFAULT_AGENT_PORT} in ${name}` };
  }
  // A rule in another form, such as a port range or a trusted zone, can still admit the phone.
  const detail = isReadable
    ? `no rule opens port ${DEFAULT_AGENT_PORT}`
    : 'only root can read its rules';
  return {
    status: 'warning',
    summary: `${name} is on, and ${detail}`,
    fix: 'If your phone cannot connect, run "armrest-agent setup" and let it open the port.',
  };
}
