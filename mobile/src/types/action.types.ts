import type { ActionId } from '@armrest/shared';

/** An action that this phone has sent to a box. */
export interface RecentAction {
  id: ActionId;
  status: 'pending' | 'success' | 'error';
  error: unknown;
  sentAtMs: number;
}
