import * as z from 'zod';
import type { Keychain } from '../../platform/storage.types';
import { readSecret } from '../keychain/readSecret';
import { parseJsonText } from '../network/jsonText';

export const TRIAL_DAY_COUNT = 7;

const DAY_MS = 24 * 60 * 60 * 1000;
const KEYCHAIN_KEY = 'entitlement';
const FORMAT_VERSION = 1;

export interface Entitlement {
  formatVersion: number;
  firstLaunchAt: string;
  /** The lowest count so far, so that setting the clock back cannot extend the trial. */
  remainingTrialDays: number;
  unlocked: boolean;
  purchaseToken: string | null;
}

/** Leaves the item unchanged when a newer version of the app wrote it. */
export async function saveEntitlement(keychain: Keychain, entitlement: Entitlement): Promise<void> {
  if (entitlement.formatVersion > FORMAT_VERSION) return;
  await keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(entitlement));
}

/** Each field that is missing or malformed takes its default, and the valid fields are kept. */
export async function loadEntitlement(
  keychain: Keychain,
  defaultFirstLaunchAt: string,
): Promise<Entitlement> {
  const schema = z.object({
    formatVersion: z.int().positive().catch(FORMAT_VERSION),
    firstLaunchAt: z.iso.datetime().catch(defaultFirstLaunchAt),
    remainingTrialDays: z.int().min(0).max(TRIAL_DAY_COUNT).catch(TRIAL_DAY_COUNT),
    unlocked: z.boolean().catch(false),
    purchaseToken: z.string().nullable().catch(null),
  });
  const storedText = await readSecret(keychain, KEYCHAIN_KEY);
  return schema.safeParse(parseJsonText(storedText ?? '')).data ?? schema.parse({});
}

/** The trial's remaining days, rounded up. It is 0 from exactly seven days after `firstLaunchAt`. */
export function countRemainingTrialDays(firstLaunchAt: string, currentTimeMs: number): number {
  const elapsedMs = Math.max(0, currentTimeMs - Date.parse(firstLaunchAt));
  return Math.max(0, TRIAL_DAY_COUNT - Math.floor(elapsedMs / DAY_MS));
}
