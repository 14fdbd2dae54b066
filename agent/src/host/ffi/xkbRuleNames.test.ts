import { packRuleNames } from './xkbRuleNames';

const BASE_ADDRESS = 0x7f00_0000_0000;

test.each([
  ['rules', 0, 'evdev'],
  ['model', 8, 'pc105'],
  ['layout', 16, 'de'],
  ['variant', 24, ''],
  ['options', 32, 'compose:ralt'],
])('points the field %s at its null-terminated string', (_field, fieldOffset, expected) => {
  const layout = { layout: 'de', variant: '', options: 'compose:ralt' };
  const struct = packRuleNames(layout, () => BASE_ADDRESS);

  const nameOffset = Number(struct.readBigUInt64LE(fieldOffset)) - BASE_ADDRESS;

  expect(struct.toString('utf8', nameOffset, struct.indexOf(0, nameOffset))).toBe(expected);
});
