export interface BackgroundTasks {
  setMailSyncEnabled(isEnabled: boolean): Promise<void>;
}
