import type { JSHandle, Page } from '@playwright/test';

import { getTranslator, type Language } from '@/locales/i18n';
import type { RootStackParamList } from '@/navigation/navigation.types';

import type { PreviewHandle } from '../../dev/browser/preview.types';

export type Preview = Awaited<ReturnType<typeof createPreviewDriver>>;

interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

type Route = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];
}[keyof RootStackParamList];

export async function createPreviewDriver(page: Page, language: Language) {
  const handle = (await page.evaluateHandle(() => {
    if (!window.faldonePreview) throw new Error('window.faldonePreview is unset: no bundle ran');
    return window.faldonePreview;
  })) as JSHandle<PreviewHandle>;

  return {
    t: getTranslator(language),

    /** Runs a function in the page, so it can use only its two parameters. */
    evaluate: handle.evaluate.bind(handle),

    /** Presses a button of the control panel and waits for its work. */
    runControl: (controlId: keyof PreviewHandle['controls']) =>
      handle.evaluate(({ controls }, id) => controls[id].run(), controlId),

    async waitForNavigator() {
      await page.waitForFunction(({ session }) => session.navigationRef.isReady(), handle);
    },

    getRouteName: () =>
      handle.evaluate(({ session: { navigationRef } }) =>
        navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined,
      ),

    navigate: (...[name, params]: Route) =>
      handle.evaluate(
        ({ session }, payload) => session.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
        { name, params } as { name: string; params?: object },
      ),

    /** Returns the newest document whose title, subtitle or file name contains `text`. */
    findDocumentId: (text: string) =>
      handle.evaluate(async ({ services }, searchText) => {
        const row = await services.database.getFirst<{ id: number }>(
          `SELECT id FROM documents WHERE instr(title || ' ' || subtitle || ' ' || file_name, ?)
           ORDER BY is_listed DESC, date DESC`,
          [searchText],
        );
        if (!row) throw new Error(`no document matches text ${searchText}`);
        return row.id;
      }, text),

    /** Scrolls whatever is at the centre of the screen. */
    async scrollBy(distance: number) {
      const { width = 0, height = 0 } = page.viewportSize() ?? {};
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },

    /** Answers the next file picker that the app opens. */
    queuePick: (files: NamedFile[]) =>
      handle.evaluate(({ fakes, createIncomingFile }, namedFiles) => {
        fakes.filePicker.queuePick(
          namedFiles.map(({ name, bytes }) => createIncomingFile(name, bytes)),
        );
      }, files),

    /** Delivers files as the system's share sheet does. */
    shareFiles: (files: NamedFile[]) =>
      handle.evaluate(({ fakes, createIncomingFile }, namedFiles) => {
        fakes.shareReceiver.shareFiles(
          namedFiles.map(({ name, bytes }) => createIncomingFile(name, bytes)),
        );
      }, files),

    /** Imports through the service, without the Import screen. */
    importFiles: (files: NamedFile[]) =>
      handle.evaluate(
        ({ services, createIncomingFile }, namedFiles) =>
          services.importService.importFiles(
            namedFiles.map(({ name, bytes }) => createIncomingFile(name, bytes)),
          ),
        files,
      ),
  };
}
