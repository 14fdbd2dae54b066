import '../../locales/i18n';
import {
  describeDownload,
  describeDownloadSpeed,
  describeRemainingTime,
  sortDownloads,
} from './downloads';

test.each([
  ['downloading', 12.4e9, 31e9, '12.4 of 31 GB'],
  ['downloading', 40e6, 31e9, '40\u00a0MB of 31 GB'],
  ['downloading', 12e6, 48.2e6, '12 of 49 MB'],
  ['downloading', 0, 2000, '0 of 1 MB'],
  ['downloading', 0, 0, 'Starting'],
  ['paused', 1e9, 2e9, 'Paused'],
  ['queued', 0, 0, 'Queued'],
])('describes %s at %d of %d bytes as "%s"', (state, downloadedBytes, totalBytes, expectedText) => {
  expect(describeDownload({ state, downloadedBytes, totalBytes })).toBe(expectedText);
});

test('lists the active download first', () => {
  const downloads = [{ state: 'queued' }, { state: 'paused' }, { state: 'downloading' }];

  const states = sortDownloads(downloads).map(({ state }) => state);

  expect(states).toEqual(['downloading', 'paused', 'queued']);
});

test.each([
  [12_375_000, '12 MB/s'],
  [2_440_000, '2.4 MB/s'],
  [40_000, '40 kB/s'],
  [undefined, undefined],
])('describes %s bytes per second as %p', (bytesPerSecond, expectedText) => {
  expect(describeDownloadSpeed({ bytesPerSecond })).toBe(expectedText);
});

test.each([
  [1510, 'about 25 min left'],
  [59, 'almost done'],
  [undefined, undefined],
])('describes %s remaining seconds as %p', (remainingS, expectedText) => {
  expect(describeRemainingTime({ remainingS })).toBe(expectedText);
});
