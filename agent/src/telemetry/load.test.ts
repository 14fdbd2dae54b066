import { createTestHost } from '../testing/createTestHost';
import { readLoadAverages } from './load';

test.each([
  ['12.41 1.98 0.00 2/1184 48213\n', [12.41, 1.98, 0]],
  ['2.41 1.9', null],
  ['', null],
])('reads %j as %j', (text, expected) => {
  expect(readLoadAverages(createTestHost({ '/proc/loadavg': text }))).toEqual(expected);
});
