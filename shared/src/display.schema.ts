import * as z from 'zod';
import { unitStateSchema } from './services.schema';
import { displaySessionSchema } from './telemetry.schema';

const displayConnectorSchema = z.object({
  /** As the kernel names it, such as `HDMI-A-1`. */
  name: z.string(),
  /** Null when the driver cannot detect a display on this connector. */
  isConnected: z.boolean().nullable(),
  /** Whether the connector outputs a video signal. */
  isEnabled: z.boolean(),
});
export type DisplayConnector = z.infer<typeof displayConnectorSchema>;

const displayUnitSchema = unitStateSchema.extend({
  /** False on a box without a display manager, or without Game Mode. */
  isInstalled: z.boolean(),
  isCrashLooping: z.boolean(),
});
export type DisplayUnit = z.infer<typeof displayUnitSchema>;

const steamHealthSchema = z.object({
  state: z.enum(['running', 'starting', 'stopped', 'crash_looping', 'unknown']).catch('unknown'),
  /** The scoped unit that runs Steam, where that is not Game Mode's own unit. */
  unit: z.string().nullable(),
});
export type SteamHealth = z.infer<typeof steamHealthSchema>;

/** A field is null when it could not be read. */
export const displayStatusSchema = z.object({
  /** Excludes a built-in panel. */
  connectors: z.array(displayConnectorSchema).nullable(),
  displayManager: displayUnitSchema.nullable(),
  /** Inactive while `session` is `desktop`. */
  gameModeSession: displayUnitSchema.nullable(),
  session: displaySessionSchema,
  /** Game Mode's Steam. An agent without the `steam-health` capability omits it. */
  steam: steamHealthSchema.nullable().default(null),
  /** In units of 10^9 bytes. */
  homeFreeGb: z.number().nullable(),
});
export type DisplayStatus = z.infer<typeof displayStatusSchema>;
