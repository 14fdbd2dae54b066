import * as z from 'zod';

const HIDDEN_COLLECTION_KEY = 'user-collections.hidden';

const cloudStorageSchema = z.array(z.tuple([z.string(), z.unknown()]));
/** `value` is JSON text. A deleted entry has none. */
const entrySchema = z.object({
  value: z.string().default('{}'),
  is_deleted: z.boolean().default(false),
});
const appIdListSchema = z.array(z.unknown().transform(Number)).default([]);
const collectionSchema = z.object({ added: appIdListSchema, removed: appIdListSchema });

/** Parses `userdata/<account>/config/cloudstorage/cloud-storage-namespace-1.json`. */
export function parseHiddenAppIds(bytes: Buffer): number[] {
  const entries = new Map(cloudStorageSchema.parse(JSON.parse(new TextDecoder().decode(bytes))));
  const entry = entrySchema.parse(entries.get(HIDDEN_COLLECTION_KEY) ?? {});
  if (entry.is_deleted) return [];

  const { added, removed } = collectionSchema.parse(JSON.parse(entry.value));
  const removedAppIds = new Set(removed);
  return added.filter((appId) => !removedAppIds.has(appId));
}
