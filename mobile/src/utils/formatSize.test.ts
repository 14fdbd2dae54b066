import '../locales/i18n';
import { formatGigabytes } from './formatSize';

test.each([
  [0.049, '49 MB'],
  [0.9996, '1 GB'],
  [1.44, '1.4 GB'],
  [412.3, '412 GB'],
  [999.7, '1 TB'],
  [1840, '1.8 TB'],
])('%d GB reads "%s"', (gigabytes, expectedText) => {
  expect(formatGigabytes(gigabytes)).toBe(expectedText);
});
