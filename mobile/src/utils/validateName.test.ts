import { validateName } from './validateName';

test.each([
  ['  Living \t room\r\n', 'Living room'],
  ['Cafe\u0301', 'Café'],
  ['居間\u3000PC', '居間 PC'],
  ['👩\u200d💻', '👩\u200d💻'],
  ['🎮'.repeat(40), '🎮'.repeat(40)],
])('accepts %j as %j', (text, expectedName) => {
  expect(validateName(text)).toEqual({ isValid: true, name: expectedName });
});

test.each([
  [' \n ', 'empty'],
  ['\u200b \u200d\u2060\u00ad', 'empty'],
  ['\u202e\u0007', 'empty'],
  ['\ufe0f\u034f', 'empty'],
  ['\u3164\u2800', 'empty'],
  ['x'.repeat(41), 'tooLong'],
])('rejects %j as %s', (text, expectedReason) => {
  expect(validateName(text)).toEqual({ isValid: false, reason: expectedReason });
});
