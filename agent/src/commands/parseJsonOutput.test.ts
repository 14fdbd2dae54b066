import fc from 'fast-check';
import * as z from 'zod';
import { parseJsonOutput } from './parseJsonOutput';

test('reports output that is truncated at any byte as command_failed', () => {
  const property = fc.property(fc.jsonValue({ stringUnit: 'binary' }), fc.nat(), (data, offset) => {
    const bytes = Buffer.from(JSON.stringify({ data }));
    const output = bytes.toString('utf8', 0, offset % bytes.length);

    expect(() => parseJsonOutput('busctl', output, z.unknown())).toThrow(
      expect.objectContaining({ errorCode: 'command_failed' }),
    );
  });

  fc.assert(property, { seed: 1 });
});
