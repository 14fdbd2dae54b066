import type { ActionId } from '@armrest/shared';

/** An action that this phone has sent to a box. */
export interface RecentAction {
  id: ActionId;
  status: 'pending' | 'success' | 'error';
  error: unknown;
  sentAtMs: number;
  /** Set when the action has run and the black-screen check found a fault soon afterwards. */
  isIneffective?: boolean;
}
