import { AGENT_UNIT, DEFAULT_AGENT_PORT } from '@armrest/shared';
import { isAgentRunning } from '../../control/controlClient';
import { listLanAddresses } from '../../host/lanAddresses';
import type { LinuxHost } from '../../host/linuxHost.types';
import { isPortListening } from '../../host/tcpSockets';
import { listAllowedLaunchers } from '../../launchers/launcherAllowlist';
import { readUnitProperties } from '../../services/unitStates';
import { readSavedState } from '../../state/stateStore';
import { isLingerEnabled } from '../linger';
import { SERVICE_LOG_COMMAND } from '../userService';
import type { CheckResult } from './check.types';

export async function checkService(host: LinuxHost): Promise<CheckResult> {
  const [service] = await readUnitProperties(host, [AGENT_UNIT]);
  if (!service?.isInstalled) {
    return { status: 'failed', summary: 'Not installed', fix: 'armrest-agent setup' };
  }
  if (service.activeState === 'inactive') {
    const fix = 'systemctl --user enable --now armrest-agent';
    return { status: 'failed', summary: 'Stopped', fix };
  }
  if (service.activeState !== 'active' || !(await isAgentRunning(host))) {
    const fix = `See why with: ${SERVICE_LOG_COMMAND}`;
    return { status: 'failed', summary: 'The agent has not started', fix };
  }
  if (!isLingerEnabled(host)) {
    return {
      status: 'failed',
      summary: `Runs only while ${host.userName} is logged in`,
      fix: `sudo loginctl enable-linger ${host.userName}`,
    };
  }
  return { status: 'passed', summary: 'Running, also while nobody is logged in' };
}

export function checkSavedState(host: LinuxHost): CheckResult {
  try {
    listAllowedLaunchers(host);
    const deviceCount = readSavedState(host)?.devices.length ?? 0;
    const summary = `${deviceCount} paired ${deviceCount === 1 ? 'phone' : 'phones'}`;
    return { status: 'passed', summary };
  } catch (error) {
    const [summary = ''] = (error as Error).message.split('\n');
    return { status: 'failed', summary, fix: 'Restore that file, or delete it to start over.' };
  }
}

export async function checkPort(host: LinuxHost): Promise<CheckResult> {
  if (!(await isPortListening(host, DEFAULT_AGENT_PORT))) {
    const summary = `Nothing listens on port ${DEFAULT_AGENT_PORT}`;
    return { status: 'failed', summary, fix: 'Start the service.' };
  }
  if (!(await isAgentRunning(host))) {
    return {
      status: 'failed',
      summary: `Another program uses port ${DEFAULT_AGENT_PORT}`,
      fix: `Stop the program that this names: sudo ss -ltnp sport = ${DEFAULT_AGENT_PORT}`,
    };
  }
  const [lanAddress] = listLanAddresses(host);
  if (!lanAddress) {
    const fix = 'Connect the box to your home network.';
    return { status: 'failed', summary: 'The box has no network address', fix };
  }
  return { status: 'passed', summary: `Listening on ${lanAddress.address}:${DEFAULT_AGENT_PORT}` };
}
