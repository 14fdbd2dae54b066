import * as z from 'zod';

/** Steam's unsigned 32-bit id. A non-Steam shortcut has the highest bit set. */
export const appIdSchema = z.uint32().positive();

export const gameSchema = z.object({
  appId: appIdSchema,
  name: z.string(),
  /** A path on the agent. It changes when the image does, so it serves as a cache key. */
  coverUrl: z.string().nullable(),
  lastPlayedAt: z.iso.datetime().nullable(),
});
export type Game = z.infer<typeof gameSchema>;

/** Most recently played first. */
export const gameListSchema = z.object({ games: z.array(gameSchema) });
export type GameList = z.infer<typeof gameListSchema>;

const downloadSchema = z.object({
  appId: appIdSchema,
  name: z.string(),
  state: z.enum(['downloading', 'paused', 'queued']).catch('queued'),
  downloadedBytes: z.number(),
  /** 0 until Steam has determined the size. */
  totalBytes: z.number(),
  /** Both are estimates, and absent while Steam has logged no recent rate above 0. */
  bytesPerSecond: z.number().optional(),
  remainingS: z.number().optional(),
});
export type Download = z.infer<typeof downloadSchema>;

export const downloadListSchema = z.object({ downloads: z.array(downloadSchema) });
export type DownloadList = z.infer<typeof downloadListSchema>;

export const steamStatusSchema = z.object({ isInstalled: z.boolean(), isRunning: z.boolean() });
export type SteamStatus = z.infer<typeof steamStatusSchema>;
