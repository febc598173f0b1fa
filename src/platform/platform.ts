import type { TrustedList } from '@/parsers/trusted-list/trusted-list.types';

import type { AdSlot } from './ads';
import type { AppLock } from './app-lock';
import type { BackgroundTasks } from './background-tasks';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { Device } from './device';
import type { DeviceCalendar } from './device-calendar';
import type { DeviceContacts } from './device-contacts';
import type { Files } from './file-storage';
import type { FilePicker, ShareReceiver } from './incoming-files';
import type { MailClient } from './mail-client';
import type { Notifications } from './notifications';
import type { FileSharing } from './outgoing-files';
import type { PreferenceStorage } from './preference-storage';
import type { Printer } from './printer';
import type { SecureStorage } from './secure-storage';
import type { Sqlite } from './sqlite';

/** Everything the app needs from the device. Each entry point builds one and hands it in. */
export interface Platform {
  AdSlot: AdSlot;
  appLock: AppLock;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  calendar: DeviceCalendar;
  clock: Clock;
  contacts: DeviceContacts;
  cryptography: Cryptography;
  device: Device;
  filePicker: FilePicker;
  files: Files;
  mailClient: MailClient;
  notifications: Notifications;
  preferenceStorage: PreferenceStorage;
  printer: Printer;
  secureStorage: SecureStorage;
  shareReceiver: ShareReceiver;
  sharing: FileSharing;
  sqlite: Sqlite;
  /** Called for each signed file, so that the list stays out of the start-up path. */
  getTrustedList(): TrustedList | null;
}
