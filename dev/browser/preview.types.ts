import type { Services } from '@/services/create-services';

import type { DevSession } from '../dev-session';
import type { createIncomingFile } from '../file-picker.fake';
import type { createBrowserControls } from './browser-controls';
import type { BrowserFakes } from './create-browser-platform';

/** What the page exposes to the surrounding frame and to Playwright. */
export interface PreviewHandle {
  /** Throws while the archive is not open. */
  readonly services: Services;
  session: DevSession;
  fakes: BrowserFakes;
  controls: ReturnType<typeof createBrowserControls>;
  createIncomingFile: typeof createIncomingFile;
}

/** Set by Playwright before the page loads. It hides the control panel and opens no window. */
export interface AutomationOptions {
  now: string;
  textScale: number;
  isPro: boolean;
}

declare global {
  interface Window {
    faldonePreview?: PreviewHandle;
    faldoneAutomation?: AutomationOptions;
  }
}
