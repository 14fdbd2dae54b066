import type { ActionId } from '@armrest/shared';

/** An action that this phone has sent to a box within about the last five minutes. */
export interface RecentAction {
  id: ActionId;
  status: 'idle' | 'pending' | 'success' | 'error';
  error: unknown;
  sentAtMs: number;
}
