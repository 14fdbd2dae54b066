import * as z from 'zod';

/** The request timeout for `POST /v1/actions/:id`: the agent waits until a new session is stable. */
export const ACTION_TIMEOUT_MS = 60_000;

export const actionIdSchema = z.enum([
  'open-big-picture',
  'close-big-picture',
  'switch-to-game-mode',
  'restart-display-session',
  'restart-audio',
  'switch-to-desktop',
  'suspend',
  'reboot',
  'power-off',
  'roll-back-os',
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
    'no_pipewire',
    'update_staged',
    'unknown',
  ])
  .catch('unknown');
export type UnsupportedReason = z.infer<typeof unsupportedReasonSchema>;

/** The body of `roll-back-os`. It names its target, so that a repeated request changes nothing. */
export const rollbackRequestSchema = z.object({ targetId: z.string().min(1).max(256) });
export type RollbackRequest = z.infer<typeof rollbackRequestSchema>;

const versionChangeSchema = rollbackRequestSchema.extend({
  osName: z.string(),
  bootedVersion: z.string(),
  targetVersion: z.string(),
  /** The target predates `setup`, so the agent runs there without the permissions that it granted. */
  losesPermissions: z.boolean().optional(),
  /** The next boot starts the target, as after a rollback whose reboot failed. */
  isTargetSelected: z.boolean().optional(),
});

export const boxActionSchema = z.object({
  id: actionIdSchema,
  danger: dangerLevelSchema,
  isSupported: z.boolean(),
  /** Null when the action is supported. */
  unsupportedReason: unsupportedReasonSchema.nullable().default(null),
  /** Only `roll-back-os` has it. */
  versionChange: versionChangeSchema.optional(),
});
export type BoxAction = z.infer<typeof boxActionSchema>;

export const actionListSchema = z.object({
  // An action that a newer agent adds is dropped, because the app has no label for it.
  actions: z
    .array(z.looseObject({ id: z.string() }))
    .transform((actions): unknown[] =>
      actions.filter(({ id }) => actionIdSchema.safeParse(id).success),
    )
    .pipe(z.array(boxActionSchema)),
});
export type ActionList = z.infer<typeof actionListSchema>;

/**
 * `completed`: the effect was observed. `accepted`: the command is authorized and runs once this
 * response is sent, and `GET /v1/power` reports its failure; or it ran and has no observable effect.
 * `unchanged`: the box was already in the requested state.
 */
const actionOutcomeSchema = z.enum(['completed', 'accepted', 'unchanged']).catch('accepted');
export type ActionOutcome = z.infer<typeof actionOutcomeSchema>;

export const actionResultSchema = z.object({ outcome: actionOutcomeSchema });
export type ActionResult = z.infer<typeof actionResultSchema>;

/** A program that holds a logind lock against sleep or shutdown. */
export const inhibitorSchema = z.object({ name: z.string(), reason: z.string() });
export type Inhibitor = z.infer<typeof inhibitorSchema>;

export const powerStatusSchema = z.object({
  /** The last sleep, reboot or power-off request since the agent started. */
  lastRequest: z
    .object({ actionId: z.string(), hasFailed: z.boolean(), inhibitors: z.array(inhibitorSchema) })
    .nullable(),
});
export type PowerStatus = z.infer<typeof powerStatusSchema>;
