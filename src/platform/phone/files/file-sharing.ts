import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, OutgoingFile } from '../../outgoing-files';

import { getIosNativeFiles } from './native-files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const shareFile = ({ uri, mimeType }: OutgoingFile) => shareAsync(uri, { mimeType });

async function viewOnIos(file: OutgoingFile): Promise<boolean> {
  const isPreviewed = await getIosNativeFiles().previewFile(file.uri);
  // The share sheet lists the apps that open a type that Quick Look does not.
  if (!isPreviewed) await shareFile(file);
  return true;
}

async function viewOnAndroid({ uri, mimeType }: OutgoingFile): Promise<boolean> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
    return true;
  } catch (error) {
    // expo-intent-launcher gives every failure one code, and names the cause in the message.
    if (String(error).includes('ActivityNotFoundException')) return false;
    throw error;
  }
}

export const phoneFileSharing: FileSharing = {
  shareFile,
  viewFile: Platform.OS === 'ios' ? viewOnIos : viewOnAndroid,
};
