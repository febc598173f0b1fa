import path from 'node:path';

import type { Page } from '@playwright/test';

import { type OpenOptions, test } from '../../test/e2e/preview';
import type { Preview } from '../../test/e2e/preview-driver';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Outlasts the app's sheet, dialog and snackbar animations. */
const ANIMATION_DURATION_MS = 600;

interface SceneContext {
  app: Preview;
  page: Page;
  t: Preview['t'];
  /** Writes screenshots/AREA/SCENE[-suffix].VARIANT.png. */
  capture: (suffix?: string) => Promise<void>;
}

/** Opens a fresh install with `options` and runs `steps` once for each variant. */
export function defineScene(
  name: string,
  options: OpenOptions,
  steps: (context: SceneContext) => Promise<void>,
): void {
  test(name, async ({ openApp, page }, { project, titlePath }) => {
    const area = path.basename(titlePath[0] ?? '', '.ts');

    async function capture(suffix?: string) {
      const fileName = `${suffix ? `${name}-${suffix}` : name}.${project.name}.png`;
      // A phone has no pointer, so nothing may stay hovered.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, area, fileName) });
    }

    const app = await openApp(options);
    await steps({ app, page, t: app.t, capture });
  });
}
