import type { CommandGroup } from './command.types';
import { UNIT_FAILURE_MESSAGE_ID } from './display.commands';

const STATUS_TIMEOUT_MS = 10_000;
const CHANGE_TIMEOUT_MS = 35_000;
const JOURNAL_QUERY = { timeoutMs: 8000, maxOutputBytes: 16 * 1024 * 1024, isReadOnly: true };
const NEWEST_ENTRIES = ['journalctl', '--quiet', '--reverse', '--lines=200', '--output=json'];
const MESSAGE_FIELDS = ['--all', '--output-fields=MESSAGE,PRIORITY,SYSLOG_IDENTIFIER'];

export const RESCUE_COMMANDS = {
  resetUserUnits: {
    purpose: "Clear a user service's start limit before restarting it",
    argv: ['systemctl', '--user', 'reset-failed', '--', '{unitNames}'],
    timeoutMs: 3000,
  },
  restartUserUnits: {
    purpose: 'Restart PipeWire, or a running or failed user service outside the display session',
    argv: ['systemctl', '--user', 'restart', '--', '{unitNames}'],
    timeoutMs: CHANGE_TIMEOUT_MS,
  },
  queueAgentRestart: {
    purpose: "Restart the agent's own service",
    argv: ['systemctl', '--user', '--no-block', 'restart', 'armrest-agent.service'],
    timeoutMs: 3000,
  },
  restartBluetooth: {
    purpose: 'Restart Bluetooth',
    argv: ['systemctl', '--no-ask-password', 'restart', 'bluetooth.service'],
    timeoutMs: CHANGE_TIMEOUT_MS,
  },
  listOstreeDeployments: {
    purpose: 'Read the booted and the previous OS version',
    argv: ['rpm-ostree', 'status', '--json'],
    timeoutMs: STATUS_TIMEOUT_MS,
    // Each deployment includes the manifest and the package list of its image.
    maxOutputBytes: 16 * 1024 * 1024,
    isReadOnly: true,
  },
  rollBackOstree: {
    purpose: 'Select the previous OS version for the next boot',
    argv: ['rpm-ostree', 'rollback'],
    timeoutMs: CHANGE_TIMEOUT_MS,
  },
  listSteamOsSlots: {
    purpose: "Check whether SteamOS's other slot is bootable",
    argv: ['rauc', 'status', '--output-format=json'],
    timeoutMs: STATUS_TIMEOUT_MS,
    isReadOnly: true,
  },
  rebootOtherSlot: {
    purpose: 'Reboot into the previous SteamOS version',
    argv: ['/usr/bin/holo-polkit-helpers/holo-reboot-other'],
    timeoutMs: CHANGE_TIMEOUT_MS,
  },
  rebootOtherSlotLegacy: {
    purpose: "Reboot into the previous SteamOS version, under the helper's earlier name",
    argv: ['/usr/bin/steamos-polkit-helpers/steamos-reboot-other'],
    timeoutMs: CHANGE_TIMEOUT_MS,
  },
  readPreviousBootEnd: {
    ...JOURNAL_QUERY,
    purpose: 'Check whether the previous boot ended with a shutdown',
    argv: [...NEWEST_ENTRIES, '--system', '--boot=-1', '--output-fields=MESSAGE_ID,UNIT'],
  },
  readPreviousKernelErrors: {
    ...JOURNAL_QUERY,
    purpose: 'Find the cause of an unclean shutdown',
    // NVIDIA's driver logs a hang at warning priority.
    argv: [...NEWEST_ENTRIES, ...MESSAGE_FIELDS, '--boot=-1', '--priority=4', '_TRANSPORT=kernel'],
  },
  readRecentErrors: {
    ...JOURNAL_QUERY,
    purpose: "Read this boot's errors and failed services for a report",
    // prettier-ignore
    argv: [
      ...NEWEST_ENTRIES, ...MESSAGE_FIELDS, '--boot=0',
      'PRIORITY=0', 'PRIORITY=1', 'PRIORITY=2', 'PRIORITY=3',
      '+', `MESSAGE_ID=${UNIT_FAILURE_MESSAGE_ID}`,
    ],
  },
} satisfies CommandGroup;
