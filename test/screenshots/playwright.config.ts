import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../support/browser/browserConfig';

process.env.FONTCONFIG_FILE = join(__dirname, 'fonts.conf');

// Every test runs at phone size. The tag @main adds the other sizes.
export default defineConfig(BROWSER_CONFIG, {
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    { name: 'small', grep: /@main/, use: { viewport: { width: 320, height: 568 } } },
    { name: 'tablet', grep: /@main/, use: { viewport: { width: 834, height: 1112 } } },
  ],
});
