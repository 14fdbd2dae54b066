import { fingerprintSchema } from '@armrest/shared';
import * as z from 'zod';
import type { Keychain } from '../../platform/storage.types';
import { readSecret } from '../keychain/readSecret';
import { parseJsonText } from '../network/jsonText';

const KEYCHAIN_KEY = 'guest-pass';
const FORMAT_VERSION = 1;

const guestPassSchema = z.object({
  boxName: z.string(),
  serviceName: z.string(),
  lastIp: z.string(),
  port: z.int(),
  certFingerprint: fingerprintSchema,
  token: z.string(),
  /** By the phone's clock. The agent decides when the token ends. */
  expiresAtMs: z.number(),
});
const storedPassSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  pass: guestPassSchema,
});

/** This phone's access as a guest. It is not a `Box`, so it never replaces a saved pairing. */
export type GuestPass = z.infer<typeof guestPassSchema>;

/** A guest's code was scanned by a phone that is paired with the same box. */
export class AlreadyPairedError extends Error {
  override readonly name = 'AlreadyPairedError';

  constructor(readonly boxName: string) {
    super(`Phone already has full access: boxName=${boxName}`);
  }
}

export async function loadGuestPass(keychain: Keychain): Promise<GuestPass | null> {
  const storedText = await readSecret(keychain, KEYCHAIN_KEY);
  return storedPassSchema.safeParse(parseJsonText(storedText ?? '')).data?.pass ?? null;
}

export function saveGuestPass(keychain: Keychain, pass: GuestPass): Promise<void> {
  return keychain.setSecret(KEYCHAIN_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, pass }));
}

export function deleteGuestPass(keychain: Keychain): Promise<void> {
  return keychain.deleteSecret(KEYCHAIN_KEY);
}
