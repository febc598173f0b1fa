import { requireNativeModule } from 'expo';

import type { Bytes } from '@/lib/bytes';

/** modules/native-files/ios */
interface IosNativeFiles {
  excludeFromBackup(directoryUri: string): void;
  /** Resolves true once Quick Look closes, and false when it cannot show the file. */
  previewFile(uri: string): Promise<boolean>;
}

/** modules/native-files/android */
interface AndroidNativeFiles {
  describeContent(uri: string): Promise<{ name: string | null; size: number | null }>;
  readContent(uri: string, maxByteCount: number): Promise<Bytes>;
}

export const getIosNativeFiles = () => requireNativeModule<IosNativeFiles>('NativeFiles');
export const getAndroidNativeFiles = () => requireNativeModule<AndroidNativeFiles>('NativeFiles');
