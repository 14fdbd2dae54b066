import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { parsePreviewPort } from '@armrest/dev/preview/previewPorts';
import type { PlaywrightTestConfig } from '@playwright/test';

export const PROJECT_DIRECTORY = join(__dirname, '../../..');
export const PREVIEW_PORT = parsePreviewPort(process.env.PREVIEW_PORT);

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const CHROMIUM_PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = PATH.split(delimiter).flatMap((directory) =>
    CHROMIUM_PROGRAM_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

/** What the end-to-end tests and the screenshots share. `npm run dev` serves the bundle. */
export const BROWSER_CONFIG: PlaywrightTestConfig = {
  // The first page load waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  outputDir: join(PROJECT_DIRECTORY, 'output/playwright'),
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT}`,
    cwd: PROJECT_DIRECTORY,
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
};
