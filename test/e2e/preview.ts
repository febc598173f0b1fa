import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '@/locales/i18n';

import type { AutomationOptions } from '../../dev/browser/preview.types';
import { createPreviewDriver, type Preview } from './preview-driver';

const NOW = '2027-01-10T09:41:00+01:00';
const MAX_BUNDLER_ERROR_LENGTH = 1000;
const LOCALES = { en: 'en-GB', it: 'it-IT' };

export interface PreviewOptions {
  language: Language;
  textScale: number;
}

export interface OpenOptions {
  /** True by default. */
  isOnboarded?: boolean;
  documents?: 'samples' | 'stress';
  isPro?: boolean;
}

interface PreviewFixtures {
  /** Opens a fresh install. An uncaught page error fails the test. */
  openApp: (options?: OpenOptions) => Promise<Preview>;
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  language: ['en', { option: true }],
  textScale: [1, { option: true }],
  locale: ({ language }, provide) => provide(LOCALES[language]),

  openApp: async ({ page, language, textScale }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    page.on('response', (response) => {
      if (!response.url().includes('.bundle') || response.ok()) return;
      void response.text().then((body) => pageErrors.push(body.slice(0, MAX_BUNDLER_ERROR_LENGTH)));
    });
    // Without its sockets, a dev server cannot hot-reload the page in the middle of a test.
    await page.routeWebSocket(/.*/, () => undefined);

    await provide(async ({ isOnboarded = true, documents, isPro = false } = {}) => {
      const automation: AutomationOptions = { now: NOW, textScale, isPro };
      await page.addInitScript((options) => {
        window.faldoneAutomation = options;
      }, automation);
      await page.goto(process.env.PREVIEW_URL ?? '');

      const app = await createPreviewDriver(page, language);
      if (isOnboarded) await app.evaluate(({ session }) => session.acceptOnboarding());
      if (documents) await app.runControl(documents === 'samples' ? 'loadSamples' : 'loadStress');
      await app.evaluate(({ session }) => session.startApp());
      if (isOnboarded) await app.waitForNavigator();
      return app;
    });

    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
