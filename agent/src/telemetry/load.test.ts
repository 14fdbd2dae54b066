import fc from 'fast-check';
import { createTestHost } from '../testing/createTestHost';
import { readLoadAverages } from './load';

test.each([
  ['12.41 1.98 0.00 2/1184 48213\n', [12.41, 1.98, 0]],
  ['2.41 1.9', null],
  ['', null],
])('reads %j as %j', (text, expected) => {
  expect(readLoadAverages(createTestHost({ '/proc/loadavg': text }))).toEqual(expected);
});

test('reads any averages that are truncated at any byte correctly or not at all', () => {
  const average = fc.nat(99_999).map((hundredths) => hundredths / 100);
  const averageLists = fc.tuple(average, average, average);
  const property = fc.property(averageLists, fc.nat(40), (averages, length) => {
    const text = `${averages.map((value) => value.toFixed(2)).join(' ')} 2/1184 48213\n`;
    const host = createTestHost({ '/proc/loadavg': text.slice(0, length) });

    expect([averages, null]).toContainEqual(readLoadAverages(host));
  });

  fc.assert(property, { seed: 1 });
});
