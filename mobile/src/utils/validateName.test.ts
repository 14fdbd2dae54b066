import { validateName } from './validateName';

test.each([
  ['  Living \t room\r\n', 'Living room'],
  ['Cafe\u0301', 'Café'],
  ['居間\u3000PC', '居間 PC'],
  ['🎮'.repeat(40), '🎮'.repeat(40)],
])('accepts %j as %j', (text, expectedName) => {
  expect(validateName(text)).toEqual({ isValid: true, name: expectedName });
});

test.each([
  [' \n ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
])('refuses %j as %s', (text, expectedReason) => {
  expect(validateName(text)).toEqual({ isValid: false, reason: expectedReason });
});
