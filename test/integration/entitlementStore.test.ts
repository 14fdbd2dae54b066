import { createEntitlementStore } from '@armrest/mobile/src/store/entitlementStore';
import { createFakeBilling } from '@armrest/dev/phone/fakeBilling';
import { createPhoneConditions } from '@armrest/dev/phone/phoneConditions';
import { createMapStorage, createSimulatedKeychain } from '@armrest/dev/phone/simulatedStorage';
import { installFakeTimers } from '../support/skippableTimers';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_LAUNCH_AT = '2027-03-25T20:00:00.000Z';
/** As version 1.1.0 wrote it. */
const STORED_ENTITLEMENT = {
  formatVersion: 1,
  firstLaunchAt: FIRST_LAUNCH_AT,
  unlocked: false,
  purchaseToken: null,
};

function createPhone(storedText?: string) {
  const conditions = createPhoneConditions();
  const storage = createMapStorage(new Map([['keychain.entitlement', storedText]]));
  const platform = {
    billing: createFakeBilling(conditions),
    keychain: createSimulatedKeychain(storage, conditions),
    getTimeMs: () => Date.parse(FIRST_LAUNCH_AT) + conditions.getState().clockOffsetMs,
  };
  return {
    conditions,
    billing: platform.billing,
    keychain: platform.keychain,
    startStore: (firstPairedAt?: string) => createEntitlementStore(platform, firstPairedAt),
    setElapsedDays: (dayCount: number) => conditions.setState({ clockOffsetMs: dayCount * DAY_MS }),
  };
}

describe.each([
  { elapsedDayCount: 3, expectedDayCount: 4 },
  { elapsedDayCount: 8, expectedDayCount: 0 },
])(
  'with the clock set back after $elapsedDayCount days',
  ({ elapsedDayCount, expectedDayCount }) => {
    async function setClockBack() {
      const { startStore, setElapsedDays } = createPhone();
      const store = await startStore();
      setElapsedDays(elapsedDayCount);
      store.getState().refreshTrial();
      setElapsedDays(-30);
      return { store, startStore };
    }

    test('the remaining days do not increase', async () => {
      const { store } = await setClockBack();

      store.getState().refreshTrial();

      expect(store.getState().remainingTrialDays).toBe(expectedDayCount);
    });

    test('the remaining days do not increase after a restart', async () => {
      const { startStore } = await setClockBack();

      expect((await startStore()).getState().remainingTrialDays).toBe(expectedDayCount);
    });
  },
);

test('a trial that ended while the app was closed stays ended', async () => {
  const { startStore, setElapsedDays } = createPhone(JSON.stringify(STORED_ENTITLEMENT));
  setElapsedDays(8);
  await startStore();

  setElapsedDays(0);

  expect((await startStore()).getState().remainingTrialDays).toBe(0);
});

test('an entitlement of version 1.1.0 keeps every field', async () => {
  const entitlement = { ...STORED_ENTITLEMENT, unlocked: true, purchaseToken: 'token' };
  const { startStore, setElapsedDays, keychain } = createPhone(JSON.stringify(entitlement));
  setElapsedDays(2);

  await startStore();

  const storedEntitlement = JSON.parse(await keychain.getSecret('entitlement'));
  expect(storedEntitlement).toEqual({ ...entitlement, remainingTrialDays: 5 });
});

test.each(['', '{"formatVersion":1,"firstLa', 'null', '[]', '{"firstLaunchAt":7}'])(
  'the malformed entitlement %j counts the trial from the first pairing',
  async (storedText) => {
    const { startStore, setElapsedDays } = createPhone(storedText);
    setElapsedDays(2);

    const store = await startStore(FIRST_LAUNCH_AT);

    expect(store.getState()).toMatchObject({ isUnlocked: false, remainingTrialDays: 5 });
  },
);

test('an unreadable entitlement does not fail the startup', async () => {
  const { startStore, conditions } = createPhone();
  conditions.setState({ unreadableKeychainKeys: ['entitlement'] });

  expect((await startStore()).getState().remainingTrialDays).toBe(7);
});

test('a malformed date does not discard the purchase', async () => {
  const entitlement = { ...STORED_ENTITLEMENT, firstLaunchAt: 'never', unlocked: true };
  const { startStore } = createPhone(JSON.stringify(entitlement));

  expect((await startStore()).getState().isUnlocked).toBe(true);
});

test('an entitlement of a newer format is left unchanged', async () => {
  const storedText = JSON.stringify({ ...STORED_ENTITLEMENT, formatVersion: 2 });
  const { startStore, keychain } = createPhone(storedText);

  await startStore();

  expect(await keychain.getSecret('entitlement')).toBe(storedText);
});

describe.each(['buyUnlock', 'restorePurchase'])('%s', (request) => {
  async function requestFromHungStore() {
    installFakeTimers({ advanceTimers: false });
    const { startStore, conditions } = createPhone();
    conditions.setState({ hasPriorPurchase: true, isStoreHung: true });
    const store = await startStore();
    const pendingOutcome = store.getState().requestPurchase(request);
    await jest.advanceTimersByTimeAsync(30_000);
    return { store, conditions, outcome: await pendingOutcome };
  }

  test('is unconfirmed after 30 s without a response', async () => {
    expect((await requestFromHungStore()).outcome).toBe('unconfirmed');
  });

  test('unlocks when the store responds after the timeout', async () => {
    const { store, conditions } = await requestFromHungStore();

    conditions.setState({ isStoreHung: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().isUnlocked).toBe(true);
  });

  test("unlocks while the store's isUnlocked still reports no purchase", async () => {
    const { startStore, conditions, billing } = createPhone();
    conditions.setState({ hasPriorPurchase: true });
    jest.spyOn(billing, 'isUnlocked').mockResolvedValue(false);
    const store = await startStore();

    await store.getState().requestPurchase(request);

    expect(store.getState().isUnlocked).toBe(true);
  });
});
