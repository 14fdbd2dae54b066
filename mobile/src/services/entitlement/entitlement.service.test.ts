import { countRemainingTrialDays } from './entitlement.service';

test.each([
  ['the first launch', '2027-03-25T20:00:00.000Z', 7],
  ['two days later', '2027-03-27T20:00:00.000Z', 5],
  ['the last millisecond', '2027-04-01T19:59:59.999Z', 1],
  ['exactly seven days later', '2027-04-01T20:00:00.000Z', 0],
  ['a year later', '2028-03-25T20:00:00.000Z', 0],
  ['a time before the first launch', '2026-01-01T00:00:00.000Z', 7],
])('at %s (%s), %i days remain', (_description, currentTime, expectedDayCount) => {
  expect(countRemainingTrialDays('2027-03-25T20:00:00.000Z', Date.parse(currentTime))).toBe(
    expectedDayCount,
  );
});
