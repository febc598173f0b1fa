import { createFakeAppLock } from './app-lock.fake';
import { createFakeBackgroundTasks } from './background-tasks.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeCalendar } from './calendar.fake';
import { createFakeClock } from './clock.fake';
import { createFakeContacts } from './contacts.fake';
import { createFakeDevice } from './device.fake';
import { createFakeFilePicker } from './file-picker.fake';
import { createFakeNotifications } from './notifications.fake';
import { createFakePreferenceStorage } from './preference-storage.fake';
import { createFakePrinter } from './printer.fake';
import { createFakeSecureStorage } from './secure-storage.fake';
import { createFakeShareReceiver } from './share-receiver.fake';
import { createFakeSharing, type ReadFile } from './sharing.fake';

export type Fakes = ReturnType<typeof createFakes>;

/** The in-memory stand-ins that Jest, the scripts and the browser share, by `Platform` key. */
export function createFakes({ readFile }: { readFile: ReadFile }) {
  const clock = createFakeClock();
  const device = createFakeDevice();

  return {
    appLock: createFakeAppLock(),
    backgroundTasks: createFakeBackgroundTasks(),
    billing: createFakeBilling(device, clock),
    calendar: createFakeCalendar(),
    clock,
    contacts: createFakeContacts(),
    device,
    filePicker: createFakeFilePicker(),
    notifications: createFakeNotifications(),
    preferenceStorage: createFakePreferenceStorage(),
    printer: createFakePrinter(),
    secureStorage: createFakeSecureStorage(),
    shareReceiver: createFakeShareReceiver(),
    sharing: createFakeSharing(readFile),
  };
}
