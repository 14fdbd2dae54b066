import type { OsStatus } from '@armrest/shared';
import { fetchOsStatus } from '../services/agent/api/os.api';
import { useBootQuery } from './useBootQuery';

/** Undefined until it has been read, and with an agent that cannot roll back. */
export function useOsStatus(): OsStatus | undefined {
  return useBootQuery('os-rollback', 'os', fetchOsStatus).lastData;
}
