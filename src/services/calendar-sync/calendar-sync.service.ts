import { createStore } from 'zustand/vanilla';

import { coalesceRuns, createTaskQueue } from '@/lib/task-queue';

import type { EntitlementService } from '../pro/entitlement.service';
import type { ServiceContext } from '../service-context';
import {
  calendarSyncSetting,
  countChangedRecords,
  deleteAllRecords,
  eventArchiveIdSetting,
  listChangedRecords,
  resetAllRecords,
  type CalendarSyncState,
} from './calendar-event.repository';
import { syncRecords } from './sync-records';

const BATCH_SIZE = 25;

export function createCalendarSyncService(
  context: ServiceContext & { entitlementService: EntitlementService },
) {
  const { archiveId, database, entitlementService } = context;
  const { calendar } = context.platform;
  const store = createStore(() => ({ hasFailed: false }));
  // One batch is one task, so that turning sync off does not wait for a long first sync.
  const enqueue = createTaskQueue();

  const hasPermission = async () => (await calendar.getPermission()) === 'granted';

  const stopSync = (state: Exclude<CalendarSyncState, 'on'>) =>
    database.runTransaction(async (transaction) => {
      await calendarSyncSetting.write(transaction, state);
      await deleteAllRecords(transaction);
    });

  /** False after a restore, and when the user has deleted the calendar. */
  const areEventIdsValid = async () =>
    (await eventArchiveIdSetting.read(database)) === archiveId && (await calendar.hasCalendar());

  /** Starts again from an empty calendar. Resolves false when the system refuses one. */
  async function rebuildCalendar(): Promise<boolean> {
    // The calendar is created last: an interruption leaves it missing, and this runs again.
    await calendar.deleteCalendar();
    await database.runTransaction(async (transaction) => {
      await calendarSyncSetting.write(transaction, 'on');
      await eventArchiveIdSetting.write(transaction, archiveId);
      await resetAllRecords(transaction);
    });
    // With iCloud Calendar on, iOS can also accept a local calendar and then hide it.
    const isCreated = await calendar.createCalendar().then(
      () => calendar.hasCalendar(),
      () => false,
    );
    if (!isCreated) await stopSync('refused');
    return isCreated;
  }

  /** Resolves true when more changes may be waiting. */
  async function syncNextBatch(): Promise<boolean> {
    if ((await calendarSyncSetting.read(database)) !== 'on') return false;
    if (!(await hasPermission())) {
      await stopSync('denied');
      return false;
    }
    if (!(await entitlementService.isPro())) return false;
    if (!(await areEventIdsValid())) return rebuildCalendar();

    const records = await listChangedRecords(database, BATCH_SIZE);
    if (records.length > 0) await syncRecords(context, records);
    return records.length === BATCH_SIZE;
  }

  async function syncAllBatches() {
    try {
      let hasMoreChanges = true;
      while (hasMoreChanges) hasMoreChanges = await enqueue(syncNextBatch);
      store.setState({ hasFailed: false });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  return {
    /** `hasFailed` is the outcome of the latest `syncEvents`. */
    store,

    getStatus: async () => ({
      state: await calendarSyncSetting.read(database),
      pendingCount: await countChangedRecords(database),
    }),

    /** Applies the recorded changes. It never prompts or rejects; what fails stays recorded. */
    syncEvents: coalesceRuns(syncAllBatches),

    /** Asks for permission and creates the calendar. `syncEvents` then fills it. */
    async enableSync(): Promise<void> {
      await entitlementService.requirePro();
      const permission = await calendar.requestPermission();
      if (permission === 'granted') await enqueue(rebuildCalendar);
      else await enqueue(() => stopSync('denied'));
    },

    /** Removes the events. It needs no PRO, so that a lapsed subscriber can do it too. */
    disableSync: () =>
      enqueue(async () => {
        if (await hasPermission()) await calendar.deleteCalendar();
        await stopSync('off');
      }),
  };
}
