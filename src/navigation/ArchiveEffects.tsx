import { useRestoreNotice } from '@/hooks/backup/useRestoreNotice';
import { useCalendarSync } from '@/hooks/calendar/useCalendarSync';
import { useReminderSync } from '@/hooks/calendar/useReminderSync';
import { useExportCleanup } from '@/hooks/exports/useExportCleanup';
import { useImportCompletion } from '@/hooks/import/useImportCompletion';
import { useIncomingShares } from '@/hooks/import/useIncomingShares';
import { useMailSyncOnOpen } from '@/hooks/mail/useMailSyncOnOpen';
import { useEntitlementRefresh } from '@/hooks/pro/useEntitlementRefresh';

/** The work that runs while the archive is open and the disclaimer is accepted. */
export function ArchiveEffects() {
  useEntitlementRefresh();
  useImportCompletion();
  useIncomingShares();
  useReminderSync();
  useCalendarSync();
  useMailSyncOnOpen();
  useExportCleanup();
  useRestoreNotice();
  return null;
}
