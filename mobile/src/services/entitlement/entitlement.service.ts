import * as z from 'zod';
import type { Keychain } from '../../platform/storage.types';

const KEYCHAIN_KEY = 'entitlement';

const entitlementSchema = z.object({
  formatVersion: z.literal(1),
  firstLaunchAt: z.iso.datetime(),
  unlocked: z.boolean(),
  purchaseToken: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function saveEntitlement(keychain: Keychain, entitlement: Entitlement): Promise<void> {
  return keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(entitlement));
}

/** The first call stores `currentTimeMs` as `firstLaunchAt`. No later call changes it. */
export async function loadEntitlement(
  keychain: Keychain,
  currentTimeMs: number,
): Promise<Entitlement> {
  const storedText = await keychain.getSecret(KEYCHAIN_KEY);
  if (storedText !== null) return entitlementSchema.parse(JSON.parse(storedText));

  const entitlement: Entitlement = {
    formatVersion: 1,
    firstLaunchAt: new Date(currentTimeMs).toISOString(),
    unlocked: false,
    purchaseToken: null,
  };
  await saveEntitlement(keychain, entitlement);
  return entitlement;
}
