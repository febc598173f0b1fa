import type { ArchiveState } from '@/services/archive/archive.service';

export type AppStage = 'onboarding' | 'missing-key' | 'failed' | 'main';

export function getAppStage(archive: ArchiveState, isDisclaimerAccepted: boolean): AppStage {
  if (archive.status === 'missing-key' || archive.status === 'failed') return archive.status;
  return archive.status === 'open' && isDisclaimerAccepted ? 'main' : 'onboarding';
}
