import type { CommandGroup } from './command.types';

const PROBE_TIMEOUT_MS = 10_000;
const SERVICE_TIMEOUT_MS = 60_000;
// Longer than the 5 minutes for which sudo waits for a password by default.
const SUDO_TIMEOUT_MS = 10 * 60_000;
// An equal rule that the user added stays: `prepend` skips it, and `delete` compares the comment.
const UFW_RULE = 'allow from {subnet} to any port {port} proto tcp comment armrest-agent'.split(
  ' ',
);

/** Only `setup`, `status` and `uninstall` run these; no route does. */
export const SETUP_COMMANDS = {
  readAccountIds: {
    purpose: "Setup: read the account's user and group ids",
    argv: ['id', '--', '{userName}'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  readPasswordStatus: {
    purpose: 'Setup: check whether the account has a password',
    argv: ['passwd', '--status'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  checkPasswordlessSudo: {
    purpose: 'Setup: check whether sudo needs a password',
    argv: ['sudo', '--non-interactive', 'true'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  reloadUserUnits: {
    purpose: "Setup and uninstall: make systemd read the agent's unit file",
    argv: ['systemctl', '--user', 'daemon-reload'],
    timeoutMs: SERVICE_TIMEOUT_MS,
  },
  enableAgentService: {
    purpose: 'Setup: start the agent at boot',
    argv: ['systemctl', '--user', 'enable', '--force', '{unitPath}'],
    timeoutMs: SERVICE_TIMEOUT_MS,
  },
  restartAgentService: {
    purpose: 'Setup: start the installed agent',
    argv: ['systemctl', '--user', 'restart', 'armrest-agent.service'],
    timeoutMs: SERVICE_TIMEOUT_MS,
  },
  disableAgentService: {
    purpose: 'Uninstall: stop the agent',
    argv: ['systemctl', '--user', 'disable', '--now', 'armrest-agent.service'],
    timeoutMs: SERVICE_TIMEOUT_MS,
  },
  enableLinger: {
    purpose: 'Setup: keep the agent running while nobody is logged in',
    argv: ['loginctl', '--no-ask-password', 'enable-linger', '{userName}'],
    timeoutMs: SERVICE_TIMEOUT_MS,
  },
  disableLinger: {
    purpose: 'Uninstall: turn lingering off, if setup turned it on',
    argv: ['loginctl', '--no-ask-password', 'disable-linger', '{userName}'],
    timeoutMs: SERVICE_TIMEOUT_MS,
  },
  installSystemFile: {
    purpose: 'Setup: write a permission file under /etc',
    argv: ['sudo', 'install', '-D', '--mode=644', '{stagedPath}', '{path}'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  applyAccessLists: {
    purpose: 'Setup: grant access to /dev/uinput and the journal',
    argv: ['sudo', 'systemd-tmpfiles', '--create', '{path}'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  reloadUdevSettings: {
    purpose: 'Setup: make udev read the Wake-on-LAN setting and the HDMI-CEC rule',
    argv: ['sudo', 'udevadm', 'control', '--reload'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  applyLinkSettings: {
    purpose: 'Setup: turn on Wake-on-LAN without a reboot',
    argv: ['sudo', 'udevadm', 'trigger', '--action=add', '--settle', '/sys/class/net/{name}'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  applyCecRule: {
    purpose: 'Setup: grant access to the HDMI-CEC adapters without a reboot',
    argv: ['sudo', 'udevadm', 'trigger', '--subsystem-match=cec', '--settle'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  revokeDeviceAccess: {
    purpose: 'Uninstall: revoke access to /dev/uinput and the HDMI-CEC adapters',
    argv: ['sudo', 'setfacl', '--remove={aclSubject}', '{devicePaths}'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  revokeJournalAccess: {
    purpose: "Uninstall: revoke access to the journal, except to the account's own files",
    // prettier-ignore
    argv: [
      'sudo', 'find', '{directories}', '-not', '-name', 'user-{userId}[.@]*', '-exec',
      'setfacl', '--no-mask', '--remove=user:{userId}', '--remove=default:user:{userId}', '{}', '+',
    ],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  removeSystemFiles: {
    purpose: 'Uninstall: remove the permission files under /etc',
    argv: ['sudo', 'rm', '--force', '--dir', '{paths}'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  checkFirewalldAccess: {
    purpose: "Status: check whether firewalld's rules are readable without a password",
    // prettier-ignore
    argv: [
      'pkcheck', '--action-id', 'org.fedoraproject.FirewallD1.config.info',
      '--process', '{processId}',
    ],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  queryFirewalldPort: {
    purpose: "Status: check whether firewalld opens the agent's port",
    argv: ['firewall-cmd', '--zone={zone}', '--query-port={port}/tcp'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  queryFirewalldRule: {
    purpose: 'Status: check whether firewalld has the rule that setup adds',
    argv: ['firewall-cmd', '--zone={zone}', '--query-rich-rule={richRule}'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  readInterfaceZone: {
    purpose: 'Status: read the firewalld zone of a network interface',
    argv: ['firewall-cmd', '--get-zone-of-interface={interfaceName}'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  readDefaultZone: {
    purpose: "Status: read firewalld's default zone",
    argv: ['firewall-cmd', '--get-default-zone'],
    timeoutMs: PROBE_TIMEOUT_MS,
    isReadOnly: true,
  },
  addFirewalldRules: {
    purpose: "Setup: open the agent's port and mDNS to the home network in firewalld",
    argv: ['sudo', 'firewall-cmd', '{options}', '--zone={zone}', '--add-rich-rule={richRules}'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  removeFirewalldRules: {
    purpose: 'Uninstall: remove the firewalld rules that setup added',
    argv: ['sudo', 'firewall-cmd', '{options}', '--zone={zone}', '--remove-rich-rule={richRules}'],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  addUfwRule: {
    purpose: "Setup: open the agent's port to the home network in ufw",
    argv: ['sudo', 'ufw', 'prepend', ...UFW_RULE],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
  removeUfwRule: {
    purpose: 'Uninstall: remove the ufw rule that setup added',
    argv: ['sudo', 'ufw', 'delete', ...UFW_RULE],
    timeoutMs: SUDO_TIMEOUT_MS,
  },
} satisfies CommandGroup;
