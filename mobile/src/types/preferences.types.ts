import * as z from 'zod';

export const MIN_POLL_SECONDS = 1;
export const MAX_POLL_SECONDS = 10;

/** A preference that has never been set takes its default. */
export const preferencesSchema = z.object({
  haptics: z.boolean().default(true),
  pollSeconds: z.int().min(MIN_POLL_SECONDS).max(MAX_POLL_SECONDS).default(2),
  controllerMode: z.enum(['gamepad', 'swipe', 'trackpad']).default('gamepad'),
  largePad: z.boolean().default(false),
  /** The arrangement of the large pad. */
  padLayout: z.enum(['standard', 'retro']).default('standard'),
  gameOrder: z.enum(['recent', 'name']).default('recent'),
  /** Oldest first. Each names a kind of notice, and its boot id or time. */
  dismissedNoticeIds: z.array(z.string()).default([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;
