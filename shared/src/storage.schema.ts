import * as z from 'zod';
import { appIdSchema, gameSchema } from './games.schema';
import { diskSchema, diskUsageSchema } from './telemetry.schema';

/** `mount` is that of a disk in the telemetry. The default is the home disk. */
export const diskSelectorSchema = z.object({ mount: z.string().min(1).optional() });

const storedGameSchema = gameSchema.extend({ sizeBytes: z.number() });
export type StoredGame = z.infer<typeof storedGameSchema>;

export const storageListingSchema = z.object({
  disk: diskUsageSchema,
  /** Largest first. */
  games: z.array(storedGameSchema),
});
export type StorageListing = z.infer<typeof storageListingSchema>;

export const shaderCacheUsageSchema = z.object({ sizeBytes: z.number() });
export type ShaderCacheUsage = z.infer<typeof shaderCacheUsageSchema>;

export const cacheClearResultSchema = z.object({
  deletedBytes: z.number(),
  /** The running games, whose caches were kept. */
  skippedAppIds: z.array(appIdSchema),
});
export type CacheClearResult = z.infer<typeof cacheClearResultSchema>;

/** Each field is null when Steam has no record of it, as for a non-Steam shortcut. */
export const gameDetailsSchema = z.object({
  playTimeS: z.number().nullable(),
  sizeBytes: z.number().nullable(),
  disk: diskSchema.nullable(),
});
export type GameDetails = z.infer<typeof gameDetailsSchema>;
