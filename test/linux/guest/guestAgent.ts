import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { waitForShutdownNotice } from '@armrest/mobile/src/services/agent/api/power.api';
import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import {
  pollUntil,
  qrPayloadSchema,
  type AgentInfo,
  type PadMode,
  type QrPayload,
} from '@armrest/shared';
import { pairClient } from '../../support/agent/pairClient';
import { waitUntil } from '../../support/waitUntil';
import {
  DOWNLOAD_PATH,
  GUEST_TIMEOUT_MS,
  INSTALLED_AGENT,
  runCheckedInGuest,
  runInGuest,
  startOnTerminal,
} from './guestShell';
import { retryOnTimeout, waitForSuccess } from './retry';

export const SUDO_PROMPT = 'password for deck';
export const PASSWORD = 'guest-password';

export async function setAccountPassword(): Promise<void> {
  await runCheckedInGuest('root', `echo deck:${PASSWORD} | chpasswd`);
}

/** Runs `command` on a terminal, and types the password when sudo asks for it. */
export async function runWithPassword(command: string) {
  await setAccountPassword();
  const terminal = startOnTerminal('deck', command);
  await terminal.answerPrompt(SUDO_PROMPT, PASSWORD);
  return terminal.result;
}

/** Runs `setup` unless an earlier test file has, so that each file also runs alone. */
export async function ensureSetup(): Promise<void> {
  const probe = await runInGuest('deck', 'test -e /etc/tmpfiles.d/armrest-agent-deck.conf');
  if (probe.exitCode === 0) return;
  const { exitCode, output } = await runWithPassword(`${DOWNLOAD_PATH} setup --yes`);
  if (exitCode !== 0) throw new Error(`setup failed: output=${output}`);
}

export async function restartAgent(): Promise<void> {
  await runCheckedInGuest('deck', 'systemctl --user restart armrest-agent');
  await waitForSuccess(() => runCheckedInGuest('deck', `${INSTALLED_AGENT} list-devices`));
}

/** Leaves an open connection, so a following request that must not be repeated can use it. */
export function waitForAgent(client: AgentClient): Promise<AgentInfo> {
  return retryOnTimeout(() => fetchAgentInfo(client));
}

/** A network on which the guest's own address leads to QEMU's forwarded port. */
export function createGuestNetwork({ ip, port }: Pick<QrPayload, 'ip' | 'port'>): SimulatedNetwork {
  const network = new SimulatedNetwork();
  network.registerTcpPort(ip, port, Number(process.env.GUEST_AGENT_PORT));
  return network;
}

export function pairPhone(): Promise<AgentClient> {
  return retryOnTimeout(async () => {
    const output = await runCheckedInGuest('deck', `${INSTALLED_AGENT} pair --json`);
    const qrPayload = qrPayloadSchema.parse(JSON.parse(output));
    return (await pairClient(createGuestNetwork(qrPayload), qrPayload)).client;
  });
}

/** Resolves when the agent has created the devices, or has reported that it cannot. */
export async function openInputChannel(
  client: AgentClient,
  padMode: PadMode = 'always',
): Promise<InputChannel> {
  const channel = new InputChannel(client);
  const isSettled = () =>
    ['connected', 'unavailable'].includes(channel.statusStore.getState().state);
  channel.setPadMode(padMode);
  channel.openChannel();
  await waitUntil(isSettled, GUEST_TIMEOUT_MS).catch((error: unknown) => {
    channel.closeChannel();
    throw error;
  });
  return channel;
}

export async function readInputState(client: AgentClient): Promise<string> {
  const channel = await openInputChannel(client);
  const { state } = channel.statusStore.getState();
  channel.closeChannel();
  return state;
}

/** Resolves once the agent monitors logind. `notice` resolves to the action that logind announces. */
export async function listenForShutdownNotice(client: AgentClient) {
  await waitForAgent(client);
  const notice = pollUntil(() => waitForShutdownNotice(client), { timeoutMs: GUEST_TIMEOUT_MS });
  await waitForSuccess(() => runCheckedInGuest('root', 'busctl list | grep dbus-monitor'));
  return { notice };
}
