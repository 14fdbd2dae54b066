import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { AGENT_UNIT, pollUntil } from '@armrest/shared';
import { isAgentRunning } from '../control/controlClient';
import { runCheckedCommand } from '../commands/runCommand';
import { hasHostPath, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { removeStaleTemporaryFiles, replaceFile } from '../host/replaceFile';
import { readUnitProperties } from '../services/unitStates';
import { enableLinger, restoreLinger } from './linger';

/** Relative to the home directory. */
export const INSTALL_DIRECTORY = '.local/bin';
export const SERVICE_LOG_COMMAND = 'journalctl --user-unit=armrest-agent --lines=20';

// The first start generates an RSA key.
const START_TIMEOUT_MS = 60_000;

export function getInstallPaths(host: LinuxHost): { executablePath: string; unitPath: string } {
  return {
    executablePath: join(host.homeDirectory, INSTALL_DIRECTORY, 'armrest-agent'),
    unitPath: join(host.configDirectory, 'systemd/user/armrest-agent.service'),
  };
}

/** Installs or upgrades the service, and resolves when its control socket responds. */
export async function installService(host: LinuxHost): Promise<void> {
  await validateServiceManager(host);
  const { executablePath, unitPath } = getInstallPaths(host);
  const executable = readFileSync(resolveHostPath(host, host.executablePath));
  installFile(host, executablePath, executable, 0o755);
  installFile(host, unitPath, Buffer.from(formatUnitFile(host)), 0o644);

  await enableLinger(host);
  // `enable` also reloads the unit files.
  await runCheckedCommand(host, 'enableAgentService', { values: { unitPath } });
  await runCheckedCommand(host, 'restartAgentService');
  if (!(await pollUntil(() => isAgentRunning(host), { timeoutMs: START_TIMEOUT_MS }))) {
    throw new Error(`The agent did not start. See why with: ${SERVICE_LOG_COMMAND}`);
  }
}

export async function removeService(host: LinuxHost): Promise<void> {
  const { executablePath, unitPath } = getInstallPaths(host);
  if (hasHostPath(host, unitPath)) {
    await runCheckedCommand(host, 'disableAgentService');
    rmSync(resolveHostPath(host, unitPath));
    await runCheckedCommand(host, 'reloadUserUnits');
  }
  await restoreLinger(host);
  rmSync(resolveHostPath(host, executablePath), { force: true });
  removeStaleTemporaryFiles(resolveHostPath(host, executablePath));
  removeStaleTemporaryFiles(resolveHostPath(host, unitPath));
}

async function validateServiceManager(host: LinuxHost): Promise<void> {
  const [service] = await readUnitProperties(host, [AGENT_UNIT]).catch((error: unknown) => {
    throw new Error(
      `systemd did not respond for ${host.userName}. ` +
        `Log in on the desktop or over SSH, not with su, and try again.\n${String(error)}`,
    );
  });
  if (service?.activeState !== 'active' && (await isAgentRunning(host))) {
    throw new Error('"armrest-agent run" is running in another terminal. Stop it and try again.');
  }
}

/** The service gets the CLI's `$XDG_CONFIG_HOME`, so that both use one state directory. */
function formatUnitFile({ configDirectory }: LinuxHost): string {
  const environment = JSON.stringify(`XDG_CONFIG_HOME=${configDirectory}`).replaceAll('%', '%%');
  return `# Written by "armrest-agent setup".
[Unit]
Description=Armrest agent
# Restarts never stop: the agent is how a box without a picture gets repaired.
StartLimitIntervalSec=0

[Service]
ExecStart="%h/${INSTALL_DIRECTORY}/armrest-agent" run
Environment=${environment}
Restart=on-failure
RestartSec=3
TimeoutStopSec=10

[Install]
# Not graphical-session.target, which stops at each switch between Game Mode and Desktop.
WantedBy=default.target
`;
}

/** An unchanged file is not written, so `setup` can run again on a full disk. */
function installFile(host: LinuxHost, path: string, content: Buffer, mode: number): void {
  const resolvedPath = resolveHostPath(host, path);
  if (existsSync(resolvedPath) && readFileSync(resolvedPath).equals(content)) return;
  try {
    mkdirSync(dirname(resolvedPath), { recursive: true });
    replaceFile(resolvedPath, content, mode);
  } catch (error) {
    throw new Error(`File was not installed: path=${path} cause=${String(error)}`, {
      cause: error,
    });
  }
}
