import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { AGENT_VERSION } from '../agentVersion';
import { requestPairingCode } from '../control/controlClient';
import type { LinuxHost } from '../host/linuxHost.types';
import { formatPairingCode } from '../pairing/formatPairingCode';
import { readSavedState } from '../state/stateStore';
import { readWakeOnLanStatus } from '../wakeOnLan/wakeOnLanStatus';
import { findSudoError } from './account';
import type { ConfirmationPrompt } from './confirmationPrompt';
import { addFirewallRules, type FirewallRule } from './firewall/firewallRules';
import { readFirewallState } from './firewall/firewallState';
import { grantPermissions } from './permissions';
import { addPathLine, isInstallDirectoryOnPath } from './shellPath';
import { printFirewallWarning, printStatusReport } from './statusReport';
import { buildSystemFiles, type SystemFile } from './systemFiles';
import { getInstallPaths, INSTALL_DIRECTORY, installService } from './userService';

export async function runSetup(
  host: LinuxHost,
  requestConfirmation: ConfirmationPrompt,
): Promise<void> {
  // Throws for a state file that this version cannot read, before a running agent is replaced.
  readSavedState(host);

  console.log(`Setting up armrest-agent ${AGENT_VERSION} for ${host.userName}.\n`);
  await installService(host);
  console.log(`Installed ${getInstallPaths(host).executablePath} and started its service.`);
  if (!isInstallDirectoryOnPath(host, process.env.PATH ?? '')) extendSearchPath(host);
  console.log();

  const errorMessage =
    (await findSudoError(host)) ?? (await runSudoStep(host, requestConfirmation));
  if (errorMessage) {
    console.log(
      `${errorMessage}\nThe agent is running. Run "armrest-agent setup" again to add permissions.`,
    );
  }
  console.log();
  await printStatusReport(host);
  console.log(formatPairingCode(await requestPairingCode(host)));
  // The QR code scrolls the report out of view, and it is useless while the port is blocked.
  await printFirewallWarning(host);
}

/** The app's messages name `armrest-agent` without a directory. */
function extendSearchPath(host: LinuxHost): void {
  const startupFiles = addPathLine(host);
  const command = `~/${INSTALL_DIRECTORY}/armrest-agent`;
  if (startupFiles.length === 0) {
    console.log(`Its directory is not on your PATH, so type ${command} to run it.`);
    return;
  }
  console.log(`Added its directory to PATH in ${startupFiles.join(' and ')}.`);
  console.log(`Until you open a new terminal, type ${command} to run it.`);
}

/** Resolves to the reason why the step did not finish, or to null. */
async function runSudoStep(
  host: LinuxHost,
  requestConfirmation: ConfirmationPrompt,
): Promise<string | null> {
  const { state, isWired, interfaceName } = await readWakeOnLanStatus(host);
  const enablesWakeOnLan =
    state === 'disabled' &&
    isWired === true &&
    (await requestConfirmation('Turn on Wake-on-LAN, so that your phone can wake this box?', true));
  const firewallRules = await confirmFirewallRules(host, requestConfirmation);

  const files = await buildSystemFiles(host, { enablesWakeOnLan });
  console.log(describeSudoStep(host, files, firewallRules));
  if (!(await requestConfirmation('Continue with sudo?', true))) return 'Skipped the sudo step.';
  return (
    (await grantPermissions(host, files, enablesWakeOnLan ? interfaceName : null)) ??
    (await addFirewallRules(host, firewallRules))
  );
}

/** Resolves to the rules that the user agrees to add. */
async function confirmFirewallRules(
  host: LinuxHost,
  requestConfirmation: ConfirmationPrompt,
): Promise<FirewallRule[]> {
  // The status report prints this error later, and the permissions do not depend on the firewall.
  const firewall = await readFirewallState(host).catch(() => null);
  if (!firewall || firewall.missingRules.length === 0) return [];
  const question = `Open port ${DEFAULT_AGENT_PORT} in ${firewall.name} to your home network, so that your phone can connect?`;
  return (await requestConfirmation(question, true)) ? firewall.missingRules : [];
}

function describeSudoStep(
  { userName }: LinuxHost,
  files: SystemFile[],
  firewallRules: FirewallRule[],
): string {
  return [
    `One step needs sudo. It allows ${userName} to:`,
    '  • create a virtual controller, mouse and keyboard',
    '  • read the system logs',
    '  • control the TV through an HDMI-CEC adapter',
    '  • suspend, reboot and power off the box, and restart its display manager and Bluetooth',
    '  • go back to the previous OS version, on a box with rpm-ostree',
    'It installs no package, and writes these files:',
    ...files.map(({ path }) => `  ${path}`),
    ...firewallRules.map(
      ({ firewall, subnet }) => `It lets ${subnet} reach the agent through ${firewall}.`,
    ),
    '',
  ].join('\n');
}
