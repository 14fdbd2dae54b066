import * as z from 'zod';

const mediaPlayerSchema = z.object({
  /** The MPRIS bus name without its prefix, such as `spotify`. */
  id: z.string(),
  status: z.enum(['playing', 'paused', 'stopped']).catch('stopped'),
  title: z.string().nullable(),
  artist: z.string().nullable(),
  canGoNext: z.boolean(),
  canGoPrevious: z.boolean(),
});
export type MediaPlayer = z.infer<typeof mediaPlayerSchema>;

export const mediaStateSchema = z.object({ player: mediaPlayerSchema.nullable() });
export type MediaState = z.infer<typeof mediaStateSchema>;

export const mediaCommandSchema = z.enum(['play-pause', 'next', 'previous']);
export type MediaCommand = z.infer<typeof mediaCommandSchema>;

export const mediaRequestSchema = z.object({ playerId: z.string() });
