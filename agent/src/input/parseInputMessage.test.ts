import fc from 'fast-check';
import { parseInputMessage } from './parseInputMessage';

test.each([
  { t: 'btn', b: 'A', d: 1 },
  { t: 'axis', a: 'LX', v: -0.42 },
  { t: 'rel', dx: 1.5, dy: -3 },
  { t: 'click', b: 'left' },
  { t: 'scroll', dy: -1 },
  { t: 'text', s: '語'.repeat(2000) },
  { t: 'key', k: 'Enter' },
])('accepts a valid $t message', (message) => {
  expect(parseInputMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
  ['an unknown type', { t: 'rumble' }, 't'],
  ['an unknown button', { t: 'btn', b: 'C', d: 1 }, 'b'],
  ['a stick beyond its range', { t: 'axis', a: 'LX', v: 1.1 }, 'v'],
  ['a negative trigger', { t: 'axis', a: 'LT', v: -0.1 }, 'v'],
  ['motion that overflows an evdev value', { t: 'rel', dx: 2 ** 31, dy: 0 }, 'dx'],
  ['an unknown modifier', { t: 'shortcut', m: ['Hyper'], k: 'a' }, 'm.0'],
  ['a shortcut with two characters', { t: 'shortcut', m: ['Ctrl'], k: 'ab' }, 'k'],
  ['a text of 2,001 characters', { t: 'text', s: 'a'.repeat(2001) }, 's'],
])('refuses %s and names the field', (_description, message, field) => {
  expect(parseInputMessage(JSON.stringify(message))).toMatchObject({
    errorCode: 'invalid_request',
    message: expect.stringContaining(`field=${field} `),
  });
});

test('accepts a message of 16 KiB', () => {
  expect(parseInputMessage('{"t":"ping","id":1}'.padEnd(16 * 1024))).toEqual({ t: 'ping', id: 1 });
});

test('refuses a message above 16 KiB, counted in bytes', () => {
  expect(parseInputMessage(`${'é'.repeat(8 * 1024)} `)).toMatchObject({
    errorCode: 'payload_too_large',
  });
});

test('refuses a binary frame', () => {
  expect(parseInputMessage(new ArrayBuffer(4))).toMatchObject({ errorCode: 'invalid_request' });
});

test.each(['secret', '{"t":"secret"}', '{"t":"key","k":"secret"}', '{"t":"text","s":["secret"]}'])(
  'does not quote the payload %s in its error',
  (payload) => {
    expect(parseInputMessage(payload)).toMatchObject({
      t: 'error',
      message: expect.not.stringContaining('secret'),
    });
  },
);

test('returns an error for any text that is not an input message', () => {
  const property = fc.property(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), (payload) => {
    expect(parseInputMessage(payload).t).toBe('error');
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
