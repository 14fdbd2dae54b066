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
