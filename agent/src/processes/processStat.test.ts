import fc from 'fast-check';
import { parseProcessStat } from './processStat';

function buildStat(name: string, state = 'S'): string {
  return `812 (${name}) ${state} 640 812 812 0 -1 4194560 91 0 0 0 7 3 0 0 20 0 4 0 4250 8192 96\n`;
}

test('reads the ids, the name and the start time', () => {
  expect(parseProcessStat(buildStat('steam'), 1_000_000)).toEqual({
    processId: 812,
    parentProcessId: 640,
    name: 'steam',
    startedAtMs: 1_042_500,
  });
});

test('parses a name that looks like further fields', () => {
  const names = fc.string({ unit: fc.constantFrom('(', ')', ' ', 'Z', '1', '\n'), maxLength: 15 });

  fc.assert(
    fc.property(names, (name) => {
      expect(parseProcessStat(buildStat(name), 0)).toMatchObject({ name, parentProcessId: 640 });
    }),
    { seed: 1 },
  );
});

test.each([
  ['a zombie', buildStat('reaper', 'Z')],
  ['a truncated line', '812 (steam) S 640'],
  ['an empty file', ''],
])('returns null for %s', (_, statText) => {
  expect(parseProcessStat(statText, 0)).toBeNull();
});
