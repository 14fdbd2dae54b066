import fc from 'fast-check';
import { formatConnectionLogLine } from '../testing/steamFiles';
import { parseConnectionLog } from './connectionLog';

const PROPERTY_OPTIONS = { seed: 8747 };
const TIME_MS = Date.UTC(2027, 0, 8);

const eventArbitrary = fc.record({
  id: fc.constantFrom('1', '22', '11427760384520931877'),
  name: fc.string({ unit: 'grapheme' }),
  isConnected: fc.boolean(),
});

function encodeLog(events: { id: string; name: string; isConnected: boolean }[]): Buffer {
  const lines = events.map((event) => formatConnectionLogLine(event, event.isConnected, TIME_MS));
  return Buffer.from(lines.join(''));
}

test("keeps each client's last event, regardless of its name", () => {
  const property = fc.property(fc.array(eventArbitrary), (events) => {
    expect(parseConnectionLog(encodeLog(events))).toEqual(
      new Map(events.map(({ id, isConnected }) => [id, { isConnected, timeMs: TIME_MS }])),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('reads a line that is truncated at any byte correctly or not at all', () => {
  const property = fc.property(eventArbitrary, fc.nat(), (event, offset) => {
    const line = encodeLog([event]);
    expect([new Map(), parseConnectionLog(line)]).toContainEqual(
      parseConnectionLog(line.subarray(0, offset % line.length)),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
