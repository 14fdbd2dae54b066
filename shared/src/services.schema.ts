import * as z from 'zod';

export const MAX_WATCHED_UNITS = 20;

/**
 * A systemd unit with its scope, such as `system/sddm.service`. The pattern admits no leading `-`
 * and no glob character, so a unit cannot act as an option or match several units.
 */
export const scopedUnitSchema = z
  .string()
  .max(262)
  .regex(/^(system|user)\/\w[\w:.@\\-]*\.service$/);

export const unitStateSchema = z.object({
  unit: z.string(),
  activeState: z.string(),
  subState: z.string(),
});
export type UnitState = z.infer<typeof unitStateSchema>;
