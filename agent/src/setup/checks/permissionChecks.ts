import { isCapabilityAuthorized, readLogindCapability } from '../../actions/logind';
import { runCommand } from '../../commands/runCommand';
import { UINPUT_PATH } from '../../host/evdevCodes';
import { isHostPathWritable } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { hasPermissionFiles } from '../permissions';
import type { CheckResult } from './check.types';

export const GRANT_FIX = 'Run "armrest-agent setup" and allow its sudo step.';

export function checkUinput(host: LinuxHost): CheckResult {
  if (!isHostPathWritable(host, UINPUT_PATH)) {
    const summary = `The controller, trackpad and keyboard need access to ${UINPUT_PATH}`;
    return { status: 'failed', summary, fix: GRANT_FIX };
  }
  return checkPermissionFiles(host, 'Can create a controller, trackpad and keyboard');
}

export async function checkJournal(host: LinuxHost): Promise<CheckResult> {
  const { exitCode } = await runCommand(host, 'checkJournalAccess');
  if (exitCode === 0) return { status: 'passed', summary: 'Can read the system logs' };
  return { status: 'failed', summary: 'Cannot read the system logs', fix: GRANT_FIX };
}

/** Only root may query polkit for a named unit, so this checks the rule through `CanReboot`. */
export async function checkPolkit(host: LinuxHost): Promise<CheckResult> {
  const capability = await readLogindCapability(host, 'Reboot');
  if (capability === null) throw new Error('logind did not respond: method=CanReboot');
  if (!isCapabilityAuthorized(capability)) {
    const summary = 'Cannot sleep, reboot, power off or restart the display';
    return { status: 'failed', summary, fix: GRANT_FIX };
  }
  return checkPermissionFiles(host, 'Can sleep, reboot, power off and restart the display');
}

/** logind grants the active session's user some access without `setup`, until that session fails. */
function checkPermissionFiles(host: LinuxHost, passedSummary: string): CheckResult {
  if (hasPermissionFiles(host)) return { status: 'passed', summary: passedSummary };
  const summary = 'Allowed for now, but maybe not when the display session has failed';
  return { status: 'failed', summary, fix: GRANT_FIX };
}
