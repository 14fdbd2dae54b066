import fc from 'fast-check';
import { formatRemoteClients } from '../testing/steamFiles';
import { parseRemoteClients } from './remoteClients';

test('reads back any list of clients', () => {
  const clientArbitrary = fc.record({
    id: fc.bigInt(2n ** 32n, 2n ** 64n - 1n).map(String),
    name: fc.string({ unit: 'grapheme' }).map((text) => `pc${text}`.trim()),
    appIds: fc.uniqueArray(fc.integer({ min: 1, max: 2 ** 32 - 1 })),
  });
  const clientsArbitrary = fc.uniqueArray(clientArbitrary, { selector: ({ id }) => id });
  const property = fc.property(clientsArbitrary, (clients) => {
    expect(parseRemoteClients(Buffer.from(formatRemoteClients(clients)))).toMatchObject(clients);
  });

  fc.assert(property, { seed: 8747 });
});
