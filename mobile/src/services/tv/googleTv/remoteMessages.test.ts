import fc from 'fast-check';
import { encodeFrame, FrameDecoder, type ProtobufFields } from './protobuf';
import { parseRemoteMessage } from './remoteMessages';

function parseFields(fields: ProtobufFields) {
  return new FrameDecoder().decodeChunk(encodeFrame(fields)).map(parseRemoteMessage)[0];
}

test.each([
  ['a start message', { 40: { 1: 1 } }, { power: 'on' }],
  ['an empty start message', { 40: {} }, { power: 'off' }],
  ['a volume whose zero level is omitted', { 50: { 6: 100 } }, { volume: 0, isMuted: false }],
  ['a volume without a range', { 50: { 3: 'Chromecast' } }, { volume: null, isMuted: null }],
])('reads %s', (_description, fields, readings) => {
  expect(parseFields(fields)).toEqual({ type: 'readings', readings });
});

test('ignores a message that it does not use', () => {
  expect(parseFields({ 20: { 1: { 12: 'com.example.player' } } })).toEqual({ type: 'unsupported' });
});

test('reads the volume beside any unknown field', () => {
  const unknownFieldNumber = fc.integer({ min: 100, max: 5000 });
  const unknownValue = fc.oneof(fc.integer(), fc.string(), fc.uint8Array());
  fc.assert(
    fc.property(fc.nat(100), unknownFieldNumber, unknownValue, (volume, fieldNumber, value) => {
      const unknownField = { [fieldNumber]: value };

      const event = parseFields({
        ...unknownField,
        50: { ...unknownField, 6: 100, 7: volume, 8: 1 },
      });

      expect(event).toEqual({ type: 'readings', readings: { volume, isMuted: true } });
    }),
    { seed: 6466 },
  );
});
