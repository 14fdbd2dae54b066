import fc from 'fast-check';
import { parseInteger } from './sysfs';

test('reads back any integer', () => {
  const property = fc.property(fc.maxSafeInteger(), (value) => {
    expect(parseInteger(String(value))).toBe(value);
  });

  fc.assert(property, { seed: 1 });
});

test('returns null for any digits that another character separates', () => {
  const property = fc.property(fc.stringMatching(/^\d+[ .ex\n-]\d+$/), (text) => {
    expect(parseInteger(text)).toBeNull();
  });

  fc.assert(property, { seed: 1 });
});
