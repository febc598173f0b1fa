import type { Platform } from '@/platform/platform';

import { removeMailPasswords } from '../mail/mail-passwords';

/** Removes what an archive keeps outside its own directory. */
export async function clearDeviceState(platform: Platform): Promise<void> {
  const { backgroundTasks, calendar, notifications, secureStorage } = platform;
  await removeMailPasswords(secureStorage);
  // These reject when their permission is missing, which must not keep the user's data in place.
  await Promise.allSettled([
    notifications.replaceReminders([]),
    backgroundTasks.setMailSyncEnabled(false),
    calendar.deleteCalendar(),
  ]);
}
