import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../support/browser/browserConfig';

process.env.FONTCONFIG_FILE = join(__dirname, 'fonts.conf');

// Every test runs at phone size. The tag @main adds the other sizes and large text.
export default defineConfig(BROWSER_CONFIG, {
  projects: [
    { name: 'tablet', grep: /@main/, use: { viewport: { width: 834, height: 1112 } } },
    // A browser has no font scale. Below 350 pt the app selects the layouts of a large one.
    { name: 'large-text', grep: /@main/, use: { viewport: { width: 349, height: 852 } } },
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    { name: 'small', grep: /@main/, use: { viewport: { width: 320, height: 568 } } },
  ],
});
