import { totalmem } from 'node:os';
import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { expect } from '@playwright/test';
import { startCompiledAgent } from '../support/agent/compiledAgent';
import { enterPin, pressButton } from '../support/browser/pageActions';
import { test } from '../support/browser/previewFixture';

test.describe('with the compiled agent', () => {
  let agent;
  test.beforeEach(async () => (agent = await startCompiledAgent()));
  test.afterEach(() => agent.stopAgent());

  test("pairing leads to a Dashboard with this machine's memory total", async ({
    page,
    home,
    openApp,
  }) => {
    const { ip, port, code } = await agent.openPairing();
    home.network.registerTcpPort(ip, port, port);
    await openApp();

    await pressButton(page, 'Enter PIN');
    await pressButton(page, 'Enter address');
    await page.getByRole('textbox').fill(`${ip}:${port}`);
    await enterPin(page, code);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Skip');

    const totalGibibytes = Number((totalmem() / 2 ** 30).toFixed(1));
    await expect(page.getByText(`of ${totalGibibytes} GB`, { exact: true })).toBeVisible();
  });
});

test('the preview keeps a paired box across a reload', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Enter PIN');
  await page.getByRole('radio', { name: /bazzite/ }).click();
  await enterPin(page, SIMULATED_PIN);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip');

  await page.reload();

  await expect(page.getByText(/^Online · Game Mode/)).toBeVisible();
});
