import fc from 'fast-check';
import { encodeShortcuts } from '../../testing/steamFiles';
import { parseShortcuts } from './shortcuts';

test('reads keys in any case and order', () => {
  const bytes = encodeShortcuts([
    { exe: '"mame"', LastPlayTime: 99, appname: 'ゲーム', LaunchOptions: '-w', appid: 3e9 },
  ]);

  expect(parseShortcuts(bytes)).toEqual([
    { appId: 3e9, name: 'ゲーム', commandLine: '"mame" -w', isHidden: false, lastPlayedS: 99 },
  ]);
});

test('derives a missing id from the CRC-32 of the executable and name', () => {
  // 0x352441c2 is the CRC-32 of "abc".
  expect(parseShortcuts(encodeShortcuts([{ Exe: 'a', AppName: 'bc' }]))).toMatchObject([
    { appId: 0xb52441c2 },
  ]);
});

test('reads back any list of shortcuts', () => {
  const shortcutArbitrary = fc.record({
    appId: fc.integer({ min: 2 ** 31, max: 2 ** 32 - 1 }),
    name: fc.string({ unit: 'grapheme' }).map((text) => `Game ${text}`.trim()),
  });
  const property = fc.property(fc.array(shortcutArbitrary), (shortcuts) => {
    const entries = shortcuts.map(({ appId, name }) => ({ appid: appId, AppName: name }));
    expect(parseShortcuts(encodeShortcuts(entries))).toMatchObject(shortcuts);
  });

  fc.assert(property, { seed: 8747 });
});
