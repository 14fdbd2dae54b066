import { actionIdSchema } from '@armrest/shared';
import type { Mutation, QueryClient } from '@tanstack/react-query';
import type { RecentAction } from '../types/action.types';

/** The mutation key of an action is this prefix followed by the action's id. */
export function getActionKeyPrefix(boxId: string): string[] {
  return [boxId, 'actions'];
}

export function convertToRecentAction({ options, state }: Mutation): RecentAction {
  return {
    id: actionIdSchema.parse(options.mutationKey?.at(-1)),
    status: state.status,
    error: state.error,
    sentAtMs: state.submittedAt,
  };
}

/** Oldest first. */
export function listRecentActions(queryClient: QueryClient, boxId: string): RecentAction[] {
  const mutationKey = getActionKeyPrefix(boxId);
  return queryClient.getMutationCache().findAll({ mutationKey }).map(convertToRecentAction);
}
