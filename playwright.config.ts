import { defineConfig } from '@playwright/test';

import { VARIANTS } from './scripts/screenshots/variants';
import { findChromium } from './test/e2e/find-chromium';
import type { PreviewOptions } from './test/e2e/preview';

export default defineConfig<PreviewOptions>({
  globalSetup: './test/e2e/serve-preview.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    timezoneId: 'Europe/Rome',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts', use: VARIANTS['light-en-390'] },
    ...Object.entries(VARIANTS).map(([name, variant]) => ({
      name,
      testDir: 'scripts/screenshots/scenes',
      testMatch: '*.ts',
      use: { ...variant, deviceScaleFactor: 2 },
    })),
  ],
});
