import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform as OperatingSystem } from 'react-native';

import type { Platform } from '../platform';

import { phoneAppLock } from './app-lock';
import { phoneBackgroundTasks } from './background-tasks';
import { systemClock } from './clock';
import { phoneCryptography } from './cryptography';
import { createDevice } from './device';
import { phoneCalendar } from './device-calendar';
import { phoneContacts } from './device-contacts';
import { createAndroidIncomingFiles } from './files/android-incoming-files';
import { createFilePicker } from './files/file-picker';
import { phoneFileSharing } from './files/file-sharing';
import { createFiles } from './files/files';
import { createIosIncomingFiles } from './files/ios-incoming-files';
import { createShareReceiver } from './files/share-receiver';
import { createNotifications } from './notifications';
import { phonePrinter } from './printer';
import { phoneSecureStorage } from './secure-storage';
import { phoneSqlite } from './sqlite';

type EntryCapabilities = Pick<Platform, 'getTrustedList' | 'AdSlot' | 'billing' | 'mailClient'>;

/** Call it once, at an entry point's module scope: it registers process-wide listeners. */
export function createPhonePlatform(entryCapabilities: EntryCapabilities): Platform {
  const incomingFiles =
    OperatingSystem.OS === 'ios' ? createIosIncomingFiles() : createAndroidIncomingFiles();
  const shareReceiver = createShareReceiver(incomingFiles);

  return {
    ...entryCapabilities,
    appLock: phoneAppLock,
    backgroundTasks: phoneBackgroundTasks,
    calendar: phoneCalendar,
    clock: systemClock,
    contacts: phoneContacts,
    cryptography: phoneCryptography,
    device: createDevice(),
    filePicker: createFilePicker(incomingFiles),
    files: createFiles({ incomingFiles, collectSharedFiles: () => shareReceiver.collectFiles() }),
    notifications: createNotifications(),
    preferenceStorage: AsyncStorage,
    printer: phonePrinter,
    secureStorage: phoneSecureStorage,
    shareReceiver,
    sharing: phoneFileSharing,
    sqlite: phoneSqlite,
  };
}
