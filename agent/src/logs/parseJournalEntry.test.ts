import fc from 'fast-check';
import { parseJournalEntry } from './parseJournalEntry';

function parseFields(fields: object) {
  const entry = { __CURSOR: 's=1;i=2', __REALTIME_TIMESTAMP: '1800000000123456', ...fields };
  return parseJournalEntry(JSON.stringify(entry), 'user/sunshine.service');
}

function encodeBytes(text: string) {
  return [...Buffer.from(text)];
}

test('reads the time, priority, message and cursor', () => {
  expect(parseFields({ PRIORITY: '3', MESSAGE: 'No encoder' })).toEqual({
    ts: '2027-01-15T08:00:00.123Z',
    priority: 3,
    unit: 'user/sunshine.service',
    message: 'No encoder',
    cursor: 's=1;i=2',
  });
});

test.each([
  ['a byte array', encodeBytes('Écran 居間'), 'Écran 居間'],
  ['invalid UTF-8', [0x61, 0xff, 0x62], 'a\ufffdb'],
  ['ANSI colours', encodeBytes('[\u001b[1;31mError\u001b[0m] drm'), '[Error] drm'],
  ['ANSI subparameters', encodeBytes('\u001b[0;38:5:245m12:30\u001b[0m \u001b[4:3mup'), '12:30 up'],
  ['other control characters', encodeBytes('a\u0000b\u0007c'), 'abc'],
  ['several lines', 'Stack trace:\n\t#0 main\n', 'Stack trace:\n\t#0 main'],
  ['carriage returns', encodeBytes('10%\r20%\r\ndone'), '10%\n20%\ndone'],
  ['repeated values', ['first', encodeBytes('second')], 'first\nsecond'],
  ['null', null, ''],
  ['no value', undefined, ''],
])('reads a message with %s', (_, MESSAGE, expectedMessage) => {
  expect(parseFields({ MESSAGE }).message).toBe(expectedMessage);
});

test.each([
  ['0', 0],
  [['2', '5'], 2],
  [undefined, 6],
  ['warning', 6],
  ['11', 6],
])('reads PRIORITY=%j as %d', (PRIORITY, expectedPriority) => {
  expect(parseFields({ PRIORITY }).priority).toBe(expectedPriority);
});

test('truncates a long message without splitting a character', () => {
  expect(parseFields({ MESSAGE: `${'a'.repeat(3999)}🎮 more` }).message).toBe(
    `${'a'.repeat(3999)}…`,
  );
});

test('reads any text alike as a string and as bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(parseFields({ MESSAGE: encodeBytes(text) })).toEqual(parseFields({ MESSAGE: text }));
    }),
    { seed: 1 },
  );
});

test('leaves no control character but newline and tab, for any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), (bytes) => {
      expect(parseFields({ MESSAGE: [...bytes] }).message).toMatch(/^[\P{Control}\n\t]*$/u);
    }),
    { seed: 1 },
  );
});
