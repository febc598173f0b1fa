import type { Controls } from '../control-panel/control.types';
import { createCommonControls } from '../control-panel/common-controls';
import { createToggle } from '../control-panel/create-toggle';
import type { DevSession } from '../dev-session';
import type { FakePermissionGate } from '../permission.fake';
import { pickBrowserFiles } from './browser-file-picker';
import type { BrowserFakes } from './create-browser-platform';

function createDenialToggle(label: string, { permission }: FakePermissionGate) {
  return createToggle('Device', label, (isDenied) => {
    permission.status = isDenied ? 'denied' : 'undetermined';
  });
}

/** Adds the controls that need a stand-in which only the browser preview has. */
export function createBrowserControls(session: DevSession, fakes: BrowserFakes) {
  return {
    ...createCommonControls({ ...fakes, session, subtle: crypto.subtle }),
    shareFileIn: {
      section: 'Documents',
      label: 'Share a file into the app',
      async run() {
        const files = await pickBrowserFiles(true);
        if (files.length > 0) fakes.shareReceiver.shareFiles(files);
      },
    },
    goOffline: createToggle('Device', 'Go offline', (isOffline) => {
      fakes.device.isOnline = !isOffline;
    }),
    denyContacts: createDenialToggle('Deny contacts', fakes.contacts),
    denyCalendar: createDenialToggle('Deny calendar', fakes.calendar),
    denyNotifications: createDenialToggle('Deny notifications', fakes.notifications),
    failUnlock: createToggle('Device', 'Fail the unlock', (isFailing) => {
      fakes.appLock.isAuthenticationAccepted = !isFailing;
    }),
    loseKey: {
      section: 'Storage',
      label: 'Lose the key',
      run() {
        fakes.secureStorage.loseEntries();
        return session.restartApp();
      },
    },
    failSecureStorage: createToggle('Storage', 'Fail secure storage', (isFailing) => {
      fakes.secureStorage.isFailing = isFailing;
    }),
    failDatabaseReads: createToggle('Storage', 'Fail database reads', (isFailing) => {
      fakes.sqlite.isFailingReads = isFailing;
    }),
    fillDisk: createToggle('Storage', 'Fill the disk', (isFull) => {
      fakes.disk.isFull = isFull;
    }),
  } satisfies Controls;
}
