import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { runCommand } from '../../commands/runCommand';
import { readHostFile } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { readUnitProperties } from '../../services/unitStates';
import type { CheckResult } from './check.types';

const PORT = String(DEFAULT_AGENT_PORT);
const UFW_ENABLED_PATTERN = /^ENABLED=yes/m;
const UFW_RULE_PATTERN = new RegExp(`^-A ufw-user-input .*-p tcp .*--dport ${PORT} .*ACCEPT`, 'm');

// Each command also opens the mDNS port, which the app needs to discover the box.
const FIXES = {
  firewalld: `sudo firewall-cmd --add-port=${PORT}/tcp --add-port=5353/udp && sudo firewall-cmd --runtime-to-permanent`,
  ufw: `sudo ufw allow ${PORT}/tcp && sudo ufw allow 5353/udp`,
};

export async function checkFirewall(host: LinuxHost): Promise<CheckResult> {
  const [firewalld] = await readUnitProperties(host, ['system/firewalld.service']);
  if (firewalld?.activeState === 'active') {
    return describeFirewall('firewalld', await queryFirewalld(host));
  }
  if (UFW_ENABLED_PATTERN.test((await readHostFile(host, '/etc/ufw/ufw.conf')) ?? '')) {
    const rules = await readHostFile(host, '/etc/ufw/user.rules');
    return describeFirewall('ufw', rules === null ? null : UFW_RULE_PATTERN.test(rules));
  }
  return { status: 'passed', summary: 'Neither firewalld nor ufw is on' };
}

/** Resolves to null when the rules are unreadable. */
async function queryFirewalld(host: LinuxHost): Promise<boolean | null> {
  // Where polkit requires a password for a query, firewall-cmd would open a dialog on the TV.
  const values = { processId: String(process.pid), port: PORT };
  const { exitCode } = await runCommand(host, 'checkFirewalldAccess', { values });
  if (exitCode !== 0) return null;

  const answer = (await runCommand(host, 'queryFirewalldPort', { values })).stdout.trim();
  return ['yes', 'no'].includes(answer) ? answer === 'yes' : null;
}

function describeFirewall(name: keyof typeof FIXES, hasPortRule: boolean | null): CheckResult {
  if (hasPortRule) return { status: 'passed', summary: `${name} allows port ${PORT}` };
  // A broader rule, such as one for the whole subnet, can still admit the phone.
  const description =
    hasPortRule === null ? 'only root can read its rules' : `no rule names port ${PORT}`;
  return {
    status: 'warning',
    summary: `${name} is on, and ${description}`,
    fix: `If your phone cannot connect: ${FIXES[name]}`,
  };
}
