import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../support/browser/browserConfig';

export default defineConfig(BROWSER_CONFIG);
