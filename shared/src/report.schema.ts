import * as z from 'zod';

/** The request timeout for the routes that search the journal of a whole boot. */
export const JOURNAL_SEARCH_TIMEOUT_MS = 12_000;

const errorLineSchema = z.object({
  ts: z.iso.datetime(),
  /** The program that logged the line, such as `kernel`. */
  source: z.string(),
  message: z.string(),
});
export type ErrorLine = z.infer<typeof errorLineSchema>;

const uncleanShutdownSchema = z.object({
  /** The previous boot's last journal entry. The box stopped between this and `restartedAt`. */
  lastEntryAt: z.iso.datetime(),
  restartedAt: z.iso.datetime(),
  cause: z.enum(['gpu_hang', 'out_of_memory', 'overheating', 'unknown']).catch('unknown'),
  /** The kernel message that indicates `cause`. */
  causeLine: errorLineSchema.nullable(),
});
export type UncleanShutdown = z.infer<typeof uncleanShutdownSchema>;

export const lastShutdownSchema = z.object({
  /** Null after a clean shutdown, and when no earlier boot is readable in the journal. */
  uncleanShutdown: uncleanShutdownSchema.nullable(),
});
export type LastShutdown = z.infer<typeof lastShutdownSchema>;

export const systemReportSchema = z.object({
  os: z.string(),
  kernel: z.string().nullable(),
  gpus: z.array(z.string()),
  /** Oldest first, without names, addresses and Steam ids. Null when the journal is unreadable. */
  errorLines: z.array(errorLineSchema).nullable(),
});
export type SystemReport = z.infer<typeof systemReportSchema>;
