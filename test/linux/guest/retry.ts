import { hasErrorCode, type AgentErrorCode } from '@armrest/mobile/src/services/agent/agentError';
import { waitForDelay } from '@armrest/shared';
import { GUEST_TIMEOUT_MS } from './guestShell';

// The product's timeouts suit real hardware, and an emulated guest on a busy host can exceed them.
const TIMEOUT_ERROR_CODES: AgentErrorCode[] = ['unreachable', 'no_response', 'command_failed'];
const RETRY_INTERVAL_MS = 200;

/** Repeats an assertion or a command until it succeeds. After the timeout, rejects with its error. */
export function waitForSuccess<T>(runOperation: () => T | Promise<T>): Promise<T> {
  return retryOperation(runOperation, () => true);
}

/** `sendRequest` must be safe to repeat. */
export function retryOnTimeout<T>(sendRequest: () => Promise<T>): Promise<T> {
  return retryOperation(sendRequest, (error) =>
    TIMEOUT_ERROR_CODES.some((errorCode) => hasErrorCode(error, errorCode)),
  );
}

async function retryOperation<T>(
  runOperation: () => T | Promise<T>,
  isRetriable: (error: unknown) => boolean,
): Promise<T> {
  const deadlineMs = performance.now() + GUEST_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    try {
      return await runOperation();
    } catch (error) {
      if (!isRetriable(error)) throw error;
      await waitForDelay(RETRY_INTERVAL_MS);
    }
  }
  return runOperation();
}
