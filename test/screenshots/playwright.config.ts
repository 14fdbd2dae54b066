import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../support/browser/browserConfig';

process.env.FONTCONFIG_FILE = join(__dirname, 'fonts.conf');

export default defineConfig(BROWSER_CONFIG, {
  projects: [
    { name: 'tablet', use: { viewport: { width: 834, height: 1112 } } },
    { name: 'large-text' },
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
  ],
});
