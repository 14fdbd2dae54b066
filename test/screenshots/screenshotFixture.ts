import { join } from 'node:path';
import { LARGE_FONT_SCALE } from '@armrest/dev/phone/phoneConditions';
import { expect, type Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../support/browser/browserConfig';
import { openTab } from '../support/browser/pageActions';
import { test as previewTest } from '../support/browser/previewFixture';
import { findAccessibilityProblems } from './accessibilityAudit';

export const LONGEST_BOX_NAME = 'The big gaming PC under the bedroom TV 2';

const SAFE_AREA_INSETS: Record<string, { top: number; bottom: number }> = {
  phone: { top: 54, bottom: 26 },
  'large-text': { top: 54, bottom: 26 },
  small: { top: 20, bottom: 0 },
  tablet: { top: 24, bottom: 20 },
};

/** Runs in the page. Resolves after 300 ms without a change, which is when animations have ended. */
async function waitForStablePage(): Promise<void> {
  await document.fonts.ready;
  await new Promise<void>((resolve) => {
    let timer = setTimeout(resolve, 300);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, 300);
    }).observe(document.body, { attributes: true, childList: true, subtree: true });
  });
}

interface ScreenshotFixtures {
  /** Writes `output/screenshots/<size>/<name>.png`, and audits what it shows. */
  saveScreenshot: (name: string) => Promise<void>;
}

export const test = previewTest.extend<ScreenshotFixtures>({
  async home({ home }, provideFixture, { project }) {
    if (project.name === 'large-text') home.conditions.setState({ fontScale: LARGE_FONT_SCALE });
    await provideFixture(home);
  },

  async saveScreenshot({ page, context }, provideFixture, { project }) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { ...SAFE_AREA_INSETS[project.name] },
    });

    await provideFixture(async (name) => {
      await page.evaluate(waitForStablePage);
      const path = join(PROJECT_DIRECTORY, 'output/screenshots', project.name, `${name}.png`);
      await page.screenshot({ path, animations: 'disabled' });
      expect.soft(await findAccessibilityProblems(page), name).toEqual([]);
    });
  },
});

/** A tablet shows the other sections beside its library, without tabs. */
export async function openGamesSection(page: Page, name: string) {
  if (test.info().project.name !== 'tablet') await openTab(page, name);
}
