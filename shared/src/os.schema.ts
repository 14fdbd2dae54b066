import * as z from 'zod';
import { boxActionSchema } from './actions.schema';

/** The request timeout for `GET /v1/os`: rpm-ostree starts its daemon first. */
export const OS_STATUS_TIMEOUT_MS = 12_000;

export const osStatusSchema = z.object({
  name: z.string(),
  bootedVersion: z.string(),
  /** Null unless the box has an earlier version that it can boot. */
  rollbackAction: boxActionSchema.nullable(),
  /**
   * When the booted version first booted. Null unless the display session worked before that
   * update and has not worked since.
   */
  unverifiedUpdateAt: z.iso.datetime().nullable(),
});
export type OsStatus = z.infer<typeof osStatusSchema>;

const rollbackResultSchema = z.object({
  hasSucceeded: z.boolean(),
  osName: z.string(),
  bootedVersion: z.string(),
  targetVersion: z.string(),
  /** The version that ran when the rollback was requested. */
  sourceVersion: z.string(),
});
export type RollbackResult = z.infer<typeof rollbackResultSchema>;

export const lastRollbackSchema = z.object({
  /** Null unless a rollback was requested during the previous boot. */
  result: rollbackResultSchema.nullable(),
});
export type LastRollback = z.infer<typeof lastRollbackSchema>;
