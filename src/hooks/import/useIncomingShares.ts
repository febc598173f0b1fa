import { useEffect, useEffectEvent } from 'react';

import type { IncomingFile } from '@/platform/incoming-files';

import { usePlatform } from '../useServices';
import { useImportFiles } from './useImportFiles';

/**
 * Imports files from the share sheet and "Open with". The receiver holds those that arrive before
 * this hook mounts: at a cold start, or before Onboarding is accepted.
 */
export function useIncomingShares(): void {
  const { shareReceiver } = usePlatform();
  const importFiles = useImportFiles();
  const onFiles = useEffectEvent((files: IncomingFile[]) => importFiles(files));

  useEffect(() => shareReceiver.subscribe((files) => onFiles(files)), [shareReceiver]);
}
