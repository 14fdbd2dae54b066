import { SocketEventBuffer } from './socketEventBuffer';

function recordEvents(buffer) {
  const events = [];
  buffer.setListener({
    onData: ([byte]) => events.push(byte),
    onClose: () => events.push('close'),
  });
  return events;
}

test('delivers the events that preceded the listener, in order', () => {
  const buffer = new SocketEventBuffer();
  buffer.emitData(Uint8Array.of(1));
  buffer.emitData(Uint8Array.of(2));
  buffer.emitClose();

  expect(recordEvents(buffer)).toEqual([1, 2, 'close']);
});

test('delivers nothing after the close', () => {
  const buffer = new SocketEventBuffer();
  const events = recordEvents(buffer);

  buffer.emitClose();
  buffer.emitData(Uint8Array.of(1));
  buffer.emitClose();

  expect(events).toEqual(['close']);
});

test('delivers nothing after a local close', () => {
  const buffer = new SocketEventBuffer();
  buffer.emitData(Uint8Array.of(1));

  buffer.discardEvents();
  buffer.emitClose();

  expect(recordEvents(buffer)).toEqual([]);
});
