import type { Database } from '@/database/database';
import type { Platform } from '@/platform/platform';

import type { OriginalService } from './originals/original.service';
import type { PreferenceService } from './preferences/preference.service';

/** What every service of an open archive is built from. */
export interface ServiceContext {
  platform: Platform;
  preferenceService: PreferenceService;
  /** Differs after a restore, even of a backup made on this device. */
  archiveId: string;
  database: Database;
  originalService: OriginalService;
}
