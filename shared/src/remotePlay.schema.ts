import * as z from 'zod';
import { appIdSchema } from './games.schema';

const remotePlayGameSchema = z.object({
  appId: appIdSchema,
  /** Null when the box's Steam data has no name for `appId`. */
  name: z.string().nullable(),
  coverUrl: z.string().nullable(),
  /** Steam starts the box's own copy of such a game instead of a stream. */
  isInstalledOnBox: z.boolean(),
});
export type RemotePlayGame = z.infer<typeof remotePlayGameSchema>;

const remotePlayHostSchema = z.object({
  /** Steam's unsigned 64-bit client id, in decimal. */
  id: z.string(),
  name: z.string(),
  online: z.boolean(),
  games: z.array(remotePlayGameSchema),
});
export type RemotePlayHost = z.infer<typeof remotePlayHostSchema>;

/** Online hosts first. */
export const remotePlayHostListSchema = z.object({ hosts: z.array(remotePlayHostSchema) });
export type RemotePlayHostList = z.infer<typeof remotePlayHostListSchema>;

export const startStreamRequestSchema = z.object({ appId: appIdSchema });
