import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../support/browserConfig';

export default defineConfig(BROWSER_CONFIG);
