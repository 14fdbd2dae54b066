import { t } from 'i18next';
import { AgentError, hasErrorCode } from './agentError';

/** The cause and the next step in the user's words. An error's own message is never shown. */
export function describeError(error: unknown): string {
  if (!(error instanceof AgentError)) return t('errors.unexpected');
  return t(`errors.${error.errorCode}`, { seconds: Math.ceil(error.retryAfterS ?? 0) });
}

/** As `describeError`, for a request that changes nothing on the box and is safe to repeat. */
export function describeReadError(error: unknown): string {
  const isInterrupted = hasErrorCode(error, 'no_response') || hasErrorCode(error, 'cancelled');
  return isInterrupted ? t('errors.readInterrupted') : describeError(error);
}
