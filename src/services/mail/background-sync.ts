import { CodedError } from '@/lib/errors';
import type { Platform } from '@/platform/platform';

import { hasAcceptedDisclaimer } from '../legal/disclaimer';
import { getRootServices } from '../root-services';

/** The body of the system's background task. Rejects when the archive or an account fails. */
export async function runBackgroundMailSync(platform: Platform): Promise<void> {
  const { archiveService, preferenceService } = getRootServices(platform);
  const archive = await archiveService.openArchive();
  if (archive.status === 'failed') {
    throw new CodedError(archive.failure, 'the archive did not open for mail sync');
  }
  if (archive.status !== 'open') return;
  if (!hasAcceptedDisclaimer(preferenceService.store.getState())) return;

  const { entitlementService, mailSyncService, calendarSyncService, reminderService } =
    archive.services;
  // A subscription can renew while the app stays closed for longer than the grace period.
  if (!(await entitlementService.isPro())) await entitlementService.refreshEntitlement();
  const runs = await mailSyncService.syncAutomatically();
  // No hook is mounted to follow these writes, and the new deadlines need events and reminders.
  await calendarSyncService.syncEvents();
  await reminderService.syncReminders();

  const error = runs.find((run) => run.error)?.error;
  if (error) throw new CodedError(error.code, `mail sync failed with code ${error.code}`);
}
