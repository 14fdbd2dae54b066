import type { GuestQrPayload } from '@armrest/shared';
import { AlreadyPairedError } from '../services/guest/guestPass';
import { pairAsGuest } from '../services/pairing/pairing.service';
import { hasTrialEnded } from '../store/entitlementStore';
import type { AppRuntime } from './appRuntime';

/** Rejects with an `AlreadyPairedError`, and leaves the code unused, on a phone with full access. */
export async function joinAsGuest(runtime: AppRuntime, payload: GuestQrPayload): Promise<void> {
  const { platform, boxesStore, entitlementStore, guestStore, pollBox } = runtime;
  const ownBox = boxesStore.getState().boxes.find((box) => box.certFingerprint === payload.fp);
  if (ownBox && !hasTrialEnded(entitlementStore.getState())) {
    // The saved token can have been revoked since the last poll.
    const liveState = await pollBox(ownBox.id);
    if (liveState?.status !== 'revoked') throw new AlreadyPairedError(ownBox.name);
  }
  await guestStore.getState().startSession(await pairAsGuest(platform, payload));
}
