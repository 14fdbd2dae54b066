import { expect } from '@playwright/test';
import { openTab } from '../support/browser/pageActions';
import { test } from '../support/browser/previewFixture';
import { seedPairedBox } from '../support/phone/seedPhone';
import { seedWatchedUnits } from '../support/phone/seedWatchedUnits';

const UNIT = 'system/sshd.service';

function buildMessages(prefix: string) {
  return Array.from({ length: 100 }, (_, index) => `${prefix} ${index}`);
}

test('Logs keep the reading position across a tab change', async ({
  page,
  home,
  phone,
  openApp,
}) => {
  home.pc.systemd.appendJournalLines(UNIT, buildMessages('old'));
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedWatchedUnits(phone, [UNIT]);
  await openApp();
  await openTab(page, 'Logs');
  await page.getByText('old 97').hover();
  await page.mouse.wheel(0, 2300);
  await expect(page.getByText('old 50')).toBeInViewport();

  await openTab(page, 'Dashboard');
  home.pc.systemd.appendJournalLines(UNIT, buildMessages('new'));
  await openTab(page, 'Logs');
  // The second visit leaves time for a refetch that the first one started.
  await openTab(page, 'Dashboard');
  await openTab(page, 'Logs');

  await expect(page.getByText('old 50')).toBeInViewport();
});
