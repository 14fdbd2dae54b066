import fc from 'fast-check';
import { parsePastedPin } from './pastedPin';

test.each([
  '017365',
  '017 365',
  '017-365',
  '017–365',
  '017\u00a0365',
  ' 017365\r\n',
  '\u202a017 365\u202c',
  '０１７　３６５',
  '٠١٧٣٦٥',
  '۰۱۷۳۶۵',
])('reads %j as 017365', (text) => {
  expect(parsePastedPin(text)).toBe('017365');
});

test.each(['', '01736', '0173650', '01736a', 'Order 017365'])('rejects %j', (text) => {
  expect(parsePastedPin(text)).toBeNull();
});

test('reads any PIN that a separator splits at any index', () => {
  const pinArbitrary = fc.stringMatching(/^\d{6}$/);
  const separatorArbitrary = fc.constantFrom(' ', '.', '-', '\n');
  const property = fc.property(
    pinArbitrary,
    separatorArbitrary,
    fc.nat(6),
    (pin, separator, index) => {
      expect(parsePastedPin(pin.slice(0, index) + separator + pin.slice(index))).toBe(pin);
    },
  );

  fc.assert(property, { seed: 8747 });
});
