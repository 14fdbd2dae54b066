import * as z from 'zod';
import { inhibitorSchema } from './actions.schema';

const MAX_SLEEP_DELAY_S = 24 * 60 * 60;

/** How long `GET /v1/shutdown-notice` waits before it responds with `actionId: null`. */
export const SHUTDOWN_NOTICE_WAIT_MS = 25_000;

export const shutdownActionIdSchema = z.enum(['suspend', 'reboot', 'power-off']);
export type ShutdownActionId = z.infer<typeof shutdownActionIdSchema>;

export const shutdownNoticeSchema = z.object({
  actionId: shutdownActionIdSchema.nullable().catch(null),
});
export type ShutdownNotice = z.infer<typeof shutdownNoticeSchema>;

export const sleepTimerRequestSchema = z.discriminatedUnion('trigger', [
  z.object({ trigger: z.literal('delay'), delayS: z.int().min(1).max(MAX_SLEEP_DELAY_S) }),
  z.object({ trigger: z.literal('downloads') }),
]);
export type SleepTimerRequest = z.infer<typeof sleepTimerRequestSchema>;

export const sleepTimerSchema = z.object({
  /**
   * - `counting_down`: the box sleeps after `remainingS`.
   * - `downloading`, `playing`: the timer waits for a download or for a running program.
   * - `download_stalled`: the box sleeps after `remainingS`, unless a download continues.
   * - `failed`: the box stayed on, and the agent does not retry.
   */
  state: z.enum(['counting_down', 'downloading', 'playing', 'download_stalled', 'failed']),
  /** In the states `downloading` and `playing` it is a lower bound. */
  remainingS: z.int(),
  /** The programs that made the timer fail. */
  inhibitors: z.array(inhibitorSchema),
});
export type SleepTimer = z.infer<typeof sleepTimerSchema>;
