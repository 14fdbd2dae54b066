import { BLUETOOTH_UNIT, splitScopedUnit } from '@armrest/shared';
import { UINPUT_PATH } from '../host/evdevCodes';
import type { LinuxHost } from '../host/linuxHost.types';
import { getSystemPaths } from '../host/systemPaths';
import { readUnitProperties } from '../services/unitStates';
import { DISPLAY_MANAGER_UNIT } from '../services/wellKnownUnits';
import { readOsRelease } from '../telemetry/osRelease';
import { readAccount, type Account } from './account';

/** The persistent and the volatile journal. A box can lack either. */
export const JOURNAL_DIRECTORIES = ['/var/log/journal', '/run/log/journal'];

const HEADER = 'Written by "armrest-agent setup". "armrest-agent uninstall" removes it.';
// logind checks the second action of each pair while another user is logged in.
const POWER_ACTION_IDS = ['suspend', 'reboot', 'power-off'].flatMap((actionName) => [
  `org.freedesktop.login1.${actionName}`,
  `org.freedesktop.login1.${actionName}-multiple-sessions`,
]);
const GRANTED_ACTION_IDS = [...POWER_ACTION_IDS, 'org.projectatomic.rpmostree1.rollback'];

export interface SystemFile {
  path: string;
  content: string;
}

export async function buildSystemFiles(
  host: LinuxHost,
  { enablesWakeOnLan }: { enablesWakeOnLan: boolean },
): Promise<SystemFile[]> {
  const { keepList, ...keptPaths } = getSystemPaths(host);
  const { accessLists, polkitRule, cecRule, wakeOnLan } = keptPaths;
  const account = await readAccount(host);
  const files = [
    { path: accessLists, content: formatAccessLists(account) },
    { path: polkitRule, content: formatPolkitRule(host, await listRestartableUnitNames(host)) },
    { path: cecRule, content: formatCecRule(account) },
  ];
  if (enablesWakeOnLan) {
    files.push({ path: wakeOnLan, content: formatConfigFile(['[Link]', 'WakeOnLan=magic']) });
  }
  // A SteamOS update drops each file under /etc that no keep-list names.
  if (readOsRelease(host).id === 'steamos') {
    files.push({ path: keepList, content: formatConfigFile(Object.values(keptPaths)) });
  }
  return files;
}

function formatConfigFile(lines: string[]): string {
  return [`# ${HEADER}`, ...lines, ''].join('\n');
}

/**
 * systemd-tmpfiles applies these ACLs again at each boot. A new group would apply only after a
 * logout, and udev 258 ignores an `OWNER=` that is not a system user.
 */
function formatAccessLists({ userId, deviceAclSubject }: Account): string {
  // The default entry is inherited by the files that a journal rotation creates.
  const directoryAcl = `user:${userId}:r-x,default:user:${userId}:r-x`;
  return formatConfigFile([
    // `a+` keeps an existing mask, and logind leaves an empty one while no session is active.
    `a+ ${UINPUT_PATH} - - - - ${deviceAclSubject}:rw-,mask::rw-`,
    ...JOURNAL_DIRECTORIES.flatMap((directory) => [
      `a+ ${directory} - - - - ${directoryAcl}`,
      `a+ ${directory}/%m - - - - ${directoryAcl}`,
      `a+ ${directory}/%m/*.journal* - - - - user:${userId}:r--`,
    ]),
  ]);
}

/** A dock's adapter appears at any time, so udev sets this ACL rather than systemd-tmpfiles. */
function formatCecRule({ deviceAclSubject }: Account): string {
  const command = `/usr/bin/setfacl -m ${deviceAclSubject}:rw-,mask::rw- $devnode`;
  return formatConfigFile([`SUBSYSTEM=="cec", ACTION!="remove", RUN+="${command}"`]);
}

/** systemd gives polkit the unit's real name, such as `sddm.service`, not its alias. */
async function listRestartableUnitNames(host: LinuxHost): Promise<string[]> {
  const units = await readUnitProperties(host, [DISPLAY_MANAGER_UNIT]);
  const scopedUnits = [...units.map(({ resolvedUnit }) => resolvedUnit), BLUETOOTH_UNIT];
  return scopedUnits.map((unit) => splitScopedUnit(unit).unitName);
}

/** polkit's interpreter supports only ECMAScript 5. */
function formatPolkitRule({ userName }: LinuxHost, unitNames: string[]): string {
  return `// ${HEADER}
polkit.addRule(function (action, subject) {
  var actionIds = [
    ${GRANTED_ACTION_IDS.map((actionId) => JSON.stringify(actionId)).join(',\n    ')}
  ];
  var isListedAction = actionIds.indexOf(action.id) !== -1;
  var isListedRestart =
    action.id === "org.freedesktop.systemd1.manage-units" &&
    action.lookup("verb") === "restart" &&
    ${JSON.stringify(unitNames)}.indexOf(action.lookup("unit")) !== -1;
  if (subject.user === ${JSON.stringify(userName)} && (isListedAction || isListedRestart)) {
    return polkit.Result.YES;
  }
});
`;
}
