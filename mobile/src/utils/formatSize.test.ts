import '../locales/i18n';
import { formatGigabytes } from './formatSize';

test.each([
  [0.049, '49\u00a0MB'],
  [0.9996, '1\u00a0GB'],
  [1.44, '1.4\u00a0GB'],
  [412.3, '412\u00a0GB'],
  [999.7, '1\u00a0TB'],
  [1840, '1.8\u00a0TB'],
])('%d GB reads "%s"', (gigabytes, expectedText) => {
  expect(formatGigabytes(gigabytes)).toBe(expectedText);
});
