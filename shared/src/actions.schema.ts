import * as z from 'zod';

/** The request timeout for `POST /v1/actions/:id`: the agent waits for a new session to start. */
export const ACTION_TIMEOUT_MS = 60_000;

export const actionIdSchema = z.enum([
  'open-big-picture',
  'close-big-picture',
  'switch-to-game-mode',
  'restart-display-session',
  'switch-to-desktop',
  'suspend',
  'reboot',
  'power-off',
]);
export type ActionId = z.infer<typeof actionIdSchema>;

// A level that a newer agent adds gets the strictest confirmation.
const dangerLevelSchema = z.enum(['safe', 'disruptive', 'destructive']).catch('destructive');
export type DangerLevel = z.infer<typeof dangerLevelSchema>;

const unsupportedReasonSchema = z
  .enum([
    'steam_not_installed',
    'game_mode_active',
    'no_game_mode',
    'no_display_manager',
    'no_sleep_support',
    'unknown',
  ])
  .catch('unknown');
export type UnsupportedReason = z.infer<typeof unsupportedReasonSchema>;

const boxActionSchema = z.object({
  id: actionIdSchema,
  danger: dangerLevelSchema,
  isSupported: z.boolean(),
  /** Null when the action is supported. */
  unsupportedReason: unsupportedReasonSchema.nullable().default(null),
});
export type BoxAction = z.infer<typeof boxActionSchema>;

export const actionListSchema = z.object({
  // An action that a newer agent adds is dropped, since the app has no wording for it.
  actions: z
    .array(z.looseObject({ id: z.string() }))
    .transform((actions): unknown[] =>
      actions.filter(({ id }) => actionIdSchema.safeParse(id).success),
    )
    .pipe(z.array(boxActionSchema)),
});
export type ActionList = z.infer<typeof actionListSchema>;

/**
 * `completed`: the command ran. `accepted`: it is authorized and runs once this response is sent.
 * `unchanged`: the box was already in the requested state.
 */
const actionOutcomeSchema = z.enum(['completed', 'accepted', 'unchanged']).catch('accepted');
export type ActionOutcome = z.infer<typeof actionOutcomeSchema>;

export const actionResultSchema = z.object({ outcome: actionOutcomeSchema });
export type ActionResult = z.infer<typeof actionResultSchema>;
