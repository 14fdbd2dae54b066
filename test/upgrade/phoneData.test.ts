import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getTlsIdentity } from '@armrest/dev/fakeTv/tlsIdentities';
import { selectCustomLaunchers } from '@armrest/mobile/src/database/customLaunchers.repository';
import { selectGameLibrary } from '@armrest/mobile/src/database/gameLibraries.repository';
import { createAppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { loadClientIdentity } from '@armrest/mobile/src/services/tv/googleTv/clientIdentity';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone } from '../support/phone/seedPhone';
import KEYCHAIN_ITEMS from './1.1.0/keychain.json';

const DECK_ID = 'f5b39941-7778-475c-bb65-c73110ae20f7';
const PC_ID = '50259bf0-86f5-4d86-af0f-a3a71de6a87e';

/** The app's release 1.1.0 wrote the fixtures. They hold no private key, so one is generated. */
function createUpgradedPhone() {
  const phone = createTestPhone(createTestHome());
  const { privateKeyPem, certificatePem } = getTlsIdentity('phone');
  const keychainItems = {
    ...KEYCHAIN_ITEMS,
    'googleTv.privateKey': privateKeyPem,
    'googleTv.certificate': certificatePem,
  };
  for (const [key, value] of Object.entries(keychainItems)) {
    phone.storageEntries.set(`keychain.${key}`, value);
  }
  phone.storageEntries.set(
    'database',
    readFileSync(join(__dirname, '1.1.0/database.sqlite'), 'base64'),
  );
  return phone;
}

describe.each([1, 2])('data of 1.1.0 at start %i of this release', (startCount) => {
  let runtime;

  beforeEach(async () => {
    const { platform } = createUpgradedPhone();
    for (let startIndex = 0; startIndex < startCount; startIndex++) {
      runtime = await createAppRuntime(platform);
    }
  });

  test('keeps the boxes and the active box', () => {
    expect(runtime.boxesStore.getState()).toMatchObject({
      activeBoxId: PC_ID,
      boxes: [
        { id: DECK_ID, name: 'Zoë’s Deck', hostname: 'steamdeck.local' },
        {
          id: PC_ID,
          name: 'Living room',
          hostname: 'bazzite.local',
          serviceName: 'bazzite-88c59c',
          lastIp: '127.0.1.10',
          port: 8747,
          certFingerprint: '88c59c26021bb4a565195e76dc2ba1cd4044e3242a7e03e5531736df7d2c347c',
          macAddresses: ['02:00:00:00:01:0a'],
        },
      ],
    });
  });

  test("keeps a box's token", async () => {
    const { tokenRef } = runtime.boxesStore.getState().boxes[1];

    expect(await runtime.platform.keychain.getSecret(tokenRef)).toBe(
      KEYCHAIN_ITEMS[`box-token.${PC_ID}`],
    );
  });

  test('keeps the watched services in their order, and an emptied list empty', () => {
    expect(runtime.boxesStore.getState().watchedUnits).toEqual({
      [DECK_ID]: [],
      [PC_ID]: ['user/sunshine.service', 'system/sddm.service'],
    });
  });

  test('keeps the custom launchers', async () => {
    expect(await selectCustomLaunchers(runtime.database, PC_ID)).toMatchObject([
      { label: 'Emulator', command: 'retroarch' },
      { label: 'TV 📺', command: 'firefox --kiosk' },
    ]);
  });

  test('keeps the cached game library', async () => {
    const { games } = await selectGameLibrary(runtime.database, PC_ID);

    expect(games).toHaveLength(30);
    expect(games[0].name).toBe('Ember Ridge');
  });

  test('keeps the TVs and their links', () => {
    expect(runtime.tvsStore.getState().tvs).toMatchObject([
      { name: 'Bedroom TV', kind: 'googletv', ip: '127.0.1.21', linkedBoxId: DECK_ID },
      {
        name: 'LG OLED',
        kind: 'webos',
        ip: '127.0.1.20',
        macAddresses: ['02:00:00:00:14:0a', '02:00:00:00:14:0b'],
        linkedBoxId: PC_ID,
        linkedInputId: 'HDMI_2',
      },
    ]);
  });

  test("turns the Google TV's Bluetooth address from its wake target into its identifier", () => {
    expect(runtime.tvsStore.getState().tvs[0]).toMatchObject({
      deviceId: '02:00:00:00:15:0a',
      macAddresses: [],
    });
  });

  test("keeps the LG TV's client key", async () => {
    const { clientKeyRef } = runtime.tvsStore.getState().tvs[1];

    expect(await runtime.platform.keychain.getSecret(clientKeyRef)).toBe(
      '8a440723340ddb46b16e32ee096fa3a5',
    );
  });

  test('keeps the Google TV client identity', async () => {
    expect(await loadClientIdentity(runtime.platform.keychain)).toEqual(getTlsIdentity('phone'));
  });

  test('keeps the preferences', () => {
    expect(runtime.preferencesStore.getState()).toMatchObject({
      haptics: false,
      pollSeconds: 5,
      controllerMode: 'trackpad',
      largePad: true,
      gameOrder: 'name',
    });
  });

  test('keeps the purchase', () => {
    expect(runtime.entitlementStore.getState().isUnlocked).toBe(true);
  });
});
