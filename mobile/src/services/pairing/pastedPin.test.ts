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

test.each(['', '01736', '0173650', '01736a', 'Order 017365'])('refuses %j', (text) => {
  expect(parsePastedPin(text)).toBeNull();
});
