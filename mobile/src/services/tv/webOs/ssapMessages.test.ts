import fc from 'fast-check';
import { parseSsapReply } from './ssapMessages';

test.each([
  [{ type: 'response', payload: { returnValue: true } }, null],
  [{ type: 'response' }, null],
  [{ type: 'error', error: '404 no such service or method' }, '404 no such service or method'],
  [{ type: 'response', payload: { returnValue: false, errorText: 'no input' } }, 'no input'],
  [{ type: 'response', payload: { returnValue: false } }, 'unknown'],
])('reads the error of %j as %j', (message, expectedErrorText) => {
  const reply = parseSsapReply(JSON.stringify({ id: 'request_1', ...message }));

  expect(reply).toMatchObject({ id: 'request_1', errorText: expectedErrorText });
});

test.each(['', 'null', '[]', '{"type":"response","payload":{}}'])('ignores the text %j', (text) => {
  expect(parseSsapReply(text)).toBeNull();
});

test('ignores a reply that is truncated at any character', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.nat(), (payload, offset) => {
      const text = JSON.stringify({ id: 'request_1', type: 'response', payload });

      expect(parseSsapReply(text)?.id).toBe('request_1');
      expect(parseSsapReply(text.slice(0, offset % text.length))).toBeNull();
    }),
    { seed: 3001 },
  );
});
