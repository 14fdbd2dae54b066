import pLimit from 'p-limit';
import { ApiError } from './apiError';

const RETRY_AFTER_S = 1;

/** Returns a function that runs tasks in order, and throws `rate_limited` past `maxPendingCount`. */
export function createBoundedQueue(taskName: string, maxPendingCount: number) {
  const queue = pLimit(1);

  return function enqueueTask<T>(runTask: () => Promise<T>): Promise<T> {
    const { pendingCount } = queue;
    if (pendingCount < maxPendingCount) return queue(runTask);
    const message = `Too many ${taskName} are pending: pendingCount=${pendingCount}`;
    throw new ApiError('rate_limited', message, RETRY_AFTER_S);
  };
}
