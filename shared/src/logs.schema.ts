import * as z from 'zod';
import { scopedUnitSchema } from './services.schema';

export const LOG_PAGE_SIZE = 200;

export const logQuerySchema = z.object({
  unit: scopedUnitSchema,
  /** The `nextCursor` of the previous page. */
  cursor: z
    .string()
    .regex(/^s=[0-9a-f]{32}(;[a-z]=[0-9a-f]{1,32}){1,8}$/, { error: 'Expected a journal cursor' })
    .optional(),
  /**
   * Keeps lines of this syslog priority or a more severe one: 3 is errors only. 4 adds warnings,
   * the priority at which systemd itself reports that a unit failed.
   */
  maxPriority: z
    .string()
    .regex(/^[0-7]$/, { error: 'Expected a priority from 0 to 7' })
    .optional(),
});
export type LogQuery = z.infer<typeof logQuerySchema>;

const logLineSchema = z.object({
  ts: z.iso.datetime(),
  priority: z.int().min(0).max(7),
  unit: z.string(),
  /** Plain text, possibly of several lines. */
  message: z.string(),
  cursor: z.string(),
});
export type LogLine = z.infer<typeof logLineSchema>;

export const logPageSchema = z.object({
  /** Newest first. */
  lines: z.array(logLineSchema),
  /** Null when no older line exists. */
  nextCursor: z.string().nullable(),
});
export type LogPage = z.infer<typeof logPageSchema>;
