import {
  SHUTDOWN_NOTICE_WAIT_MS,
  shutdownNoticeSchema,
  type ShutdownActionId,
  type SleepTimerRequest,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

const NOTICE_TIMEOUT_MS = SHUTDOWN_NOTICE_WAIT_MS + 5000;

/** Resolves to null when the box has begun no shutdown within `SHUTDOWN_NOTICE_WAIT_MS`. */
export async function waitForShutdownNotice(client: AgentClient): Promise<ShutdownActionId | null> {
  const { actionId } = await client.requestJson(
    { method: 'GET', path: '/v1/shutdown-notice', timeoutMs: NOTICE_TIMEOUT_MS },
    shutdownNoticeSchema,
  );
  return actionId;
}

export async function startSleepTimer(client: AgentClient, body: SleepTimerRequest): Promise<void> {
  await client.sendRequest({ method: 'POST', path: '/v1/sleep-timer', body });
}

export async function cancelSleepTimer(client: AgentClient): Promise<void> {
  await client.sendRequest({ method: 'DELETE', path: '/v1/sleep-timer' });
}
