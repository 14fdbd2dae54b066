import type { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import type { FakeTizenTv } from '@armrest/dev/fakeTv/fakeTizenTv';
import type { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { seedGoogleTvIdentity } from '@armrest/dev/fakeTv/tlsIdentities';
import type { Tv, TvPairingStep } from '@armrest/mobile/src/services/tv/tv.types';
import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { createTvsStore } from '@armrest/mobile/src/store/tvsStore';
import { createWakeSender } from '@armrest/mobile/src/runtime/wakeSender';
import type { TestPhone } from './seedPhone';

export type FakeNetworkTv = FakeWebOsTv | FakeGoogleTv | FakeTizenTv;

/** Types the code that a Google TV shows. The other fakes accept their own prompts. */
export function submitShownCode(fakeTv: FakeNetworkTv, step: TvPairingStep): void {
  if (step.name === 'awaiting_code' && fakeTv.kind === 'googletv') {
    step.submitCode(fakeTv.pairingCode ?? '');
  }
}

/**
 * Pairs a running TV and stores it, before the app starts. With `linkedInputId`, which can be null,
 * the TV is linked to the active box.
 */
export async function seedPairedTv(
  { platform }: TestPhone,
  fakeTv: FakeNetworkTv,
  linkedInputId?: string | null,
): Promise<Pick<Tv, 'id' | 'clientKeyRef'>> {
  if (fakeTv.kind === 'googletv') await seedGoogleTvIdentity(platform.keychain);
  const core = await createCoreRuntime(platform);
  const { pairTv, linkTv } = (await createTvsStore(core, createWakeSender(core))).getState();
  const { tv } = await pairTv(fakeTv, { onStep: (step) => submitShownCode(fakeTv, step) });
  if (linkedInputId !== undefined) {
    await linkTv(tv.id, { linkedBoxId: core.boxesStore.getState().activeBoxId, linkedInputId });
  }
  return tv;
}
