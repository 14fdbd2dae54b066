import '../../locales/i18n';
import { filterLogLines, formatLineHeading } from './logLineText';

const CURRENT_TIME_MS = new Date('2026-03-10T21:00:00').getTime();

function createLine({ localTime = '2026-03-10T20:55:41', priority = 6, message = '' }) {
  const ts = new Date(localTime).toISOString();
  return { ts, priority, message, unit: 'system/sddm.service', cursor: message };
}

describe('formatLineHeading', () => {
  test.each([
    [0, '20:55:41 · emergency'],
    [2, '20:55:41 · critical'],
    [3, '20:55:41 · error'],
    [4, '20:55:41 · warning'],
    [6, '20:55:41'],
    [7, '20:55:41 · debug'],
  ])('priority %i reads %s', (priority, expectedHeading) => {
    expect(formatLineHeading(createLine({ priority }), CURRENT_TIME_MS)).toBe(expectedHeading);
  });

  test.each([
    ['2026-03-09T23:59:59', 'Mar 9 23:59:59'],
    ['2025-03-10T08:00:00', 'Mar 10 2025 08:00:00'],
  ])('the time %s includes its date', (localTime, expectedHeading) => {
    expect(formatLineHeading(createLine({ localTime }), CURRENT_TIME_MS)).toBe(expectedHeading);
  });
});

describe('filterLogLines', () => {
  const failureLine = createLine({ priority: 4, message: "[WSI] Failed with\nresult 'exit-code'" });
  const lines = [failureLine, createLine({ message: 'Started session' })];

  test.each([' FAILED ', '‘exit-code’', 'with result', '[wsi', 'warning'])(
    'finds a line by %j',
    (filterText) => {
      expect(filterLogLines(lines, filterText)).toEqual([failureLine]);
    },
  );

  test('does not read the filter as a regular expression', () => {
    expect(filterLogLines(lines, '.*')).toEqual([]);
  });

  test('keeps every line for a blank filter', () => {
    expect(filterLogLines(lines, '  ')).toEqual(lines);
  });
});
