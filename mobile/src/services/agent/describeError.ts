import { t } from 'i18next';
import { AgentError } from './agentError';

/** The cause and the next step in the user's words. An error's own message is never shown. */
export function describeError(error: unknown): string {
  if (!(error instanceof AgentError)) return t('errors.unexpected');
  return t(`errors.${error.errorCode}`, { seconds: Math.ceil(error.retryAfterS ?? 0) });
}
