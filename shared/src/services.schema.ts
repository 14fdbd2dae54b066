import * as z from 'zod';

export const MAX_WATCHED_UNITS = 20;

/**
 * A systemd unit with its scope, such as `system/sddm.service`. The pattern admits no leading `-`
 * and no glob character, so a unit cannot act as an option or match several units. It also excludes
 * what `systemctl show` rejects: a template (`getty@.service`) and a name over 255 characters.
 */
export const scopedUnitSchema = z
  .string()
  .regex(/^(system|user)\/(?![^@]*@\.service$)\w[\w:.@\\-]{0,246}\.service$/, {
    error: 'Expected a scope and a service name, such as system/sddm.service',
  });

export type UnitScope = 'system' | 'user';

export function splitScopedUnit(scopedUnit: string): { scope: UnitScope; unitName: string } {
  const scope = scopedUnit.startsWith('user/') ? 'user' : 'system';
  return { scope, unitName: scopedUnit.slice(`${scope}/`.length) };
}

export const unitStateSchema = z.object({
  unit: z.string(),
  activeState: z.string(),
  /** systemd's sub-state, or `not-found` for a unit that is not installed. */
  subState: z.string(),
});
export type UnitState = z.infer<typeof unitStateSchema>;

const serviceSummarySchema = unitStateSchema.extend({
  /** Empty for an installed unit that systemd has not loaded. */
  description: z.string(),
  /** The unit affects the picture, sound, controllers, network or streaming. */
  isRelevant: z.boolean(),
  isWatchedByDefault: z.boolean(),
});
export type ServiceSummary = z.infer<typeof serviceSummarySchema>;

/** Ordered: failed, watched by default, relevant, the rest. Each group is sorted by name. */
export const serviceListSchema = z.object({ services: z.array(serviceSummarySchema) });
export type ServiceList = z.infer<typeof serviceListSchema>;
