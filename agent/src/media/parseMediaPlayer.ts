import type { MediaPlayer } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';

const STATUSES = { Playing: 'playing', Paused: 'paused', Stopped: 'stopped' } as const;

/** busctl wraps a variant as `{type, data}`. Players omit properties and send wrong types. */
function createVariantSchema<T>(dataSchema: z.ZodType<T>): z.ZodType<T | null> {
  return z
    .object({ data: dataSchema })
    .transform(({ data }): T | null => data)
    .catch(null);
}

const metadataSchema = z.object({
  'xesam:title': createVariantSchema(z.string()),
  // MPRIS specifies a list, but some players send one string.
  'xesam:artist': createVariantSchema(
    z.union([z.string(), z.array(z.string()).transform((names) => names.join(', '))]),
  ),
});

const propertiesSchema = z.object({
  PlaybackStatus: createVariantSchema(z.enum(['Playing', 'Paused', 'Stopped'])),
  Metadata: createVariantSchema(metadataSchema),
  CanGoNext: createVariantSchema(z.boolean()),
  CanGoPrevious: createVariantSchema(z.boolean()),
});

const replySchema = z.object({ data: z.tuple([propertiesSchema]) });

/** Parses busctl's JSON reply to `GetAll` on the MPRIS player interface. */
export function parseMediaPlayer(busctlOutput: string, playerId: string): MediaPlayer {
  const [properties] = parseJsonOutput('busctl', busctlOutput, replySchema).data;
  return {
    id: playerId,
    status: STATUSES[properties.PlaybackStatus ?? 'Stopped'],
    title: properties.Metadata?.['xesam:title'] || null,
    artist: properties.Metadata?.['xesam:artist'] || null,
    canGoNext: properties.CanGoNext ?? false,
    canGoPrevious: properties.CanGoPrevious ?? false,
  };
}
