import { styleText } from 'node:util';
import type { LinuxHost } from '../host/linuxHost.types';
import { checkPort, checkSavedState, checkService } from './checks/agentChecks';
import type { CheckResult } from './checks/check.types';
import { checkCec, checkSteam, checkWakeOnLan } from './checks/featureChecks';
import { checkFirewall } from './checks/firewallCheck';
import { checkJournal, checkPolkit, checkUinput } from './checks/permissionChecks';

type Check = (host: LinuxHost) => CheckResult | Promise<CheckResult>;

const CHECKS: Record<string, Check> = {
  Service: checkService,
  'Saved state': checkSavedState,
  Port: checkPort,
  Firewall: checkFirewall,
  uinput: checkUinput,
  Journal: checkJournal,
  polkit: checkPolkit,
  Steam: checkSteam,
  'Wake-on-LAN': checkWakeOnLan,
  'HDMI-CEC': checkCec,
};
const STATUS_MARKS = {
  passed: { symbol: '✓', color: 'green' },
  warning: { symbol: '!', color: 'yellow' },
  failed: { symbol: '✗', color: 'red' },
} as const;
const NAME_COLUMN_WIDTH = 13;

/** Prints each check with its fix. Resolves to the number of failed checks. */
export async function printStatusReport(host: LinuxHost): Promise<number> {
  let failureCount = 0;
  for (const [name, check] of Object.entries(CHECKS)) {
    const result = await runCheck(host, check);
    console.log(formatResult(name, result));
    if (result.status === 'failed') failureCount += 1;
  }
  return failureCount;
}

/** Prints the firewall check, unless it passes. */
export async function printFirewallWarning(host: LinuxHost): Promise<void> {
  const result = await runCheck(host, checkFirewall);
  if (result.status !== 'passed') console.log(formatResult('Firewall', result));
}

async function runCheck(host: LinuxHost, check: Check): Promise<CheckResult> {
  try {
    return await check(host);
  } catch (error) {
    const summary = `Could not be checked. ${(error as Error).message}`;
    return { status: 'failed', summary, fix: 'Run "armrest-agent status" again.' };
  }
}

function formatResult(name: string, result: CheckResult): string {
  const { symbol, color } = STATUS_MARKS[result.status];
  const row = `  ${styleText(color, symbol)} ${name.padEnd(NAME_COLUMN_WIDTH)}${result.summary}`;
  if (result.status === 'passed') return row;
  return `${row}\n    ${' '.repeat(NAME_COLUMN_WIDTH)}Fix: ${result.fix}`;
}
