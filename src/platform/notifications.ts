import type { PermissionGate } from './permission';

/** iOS drops pending notifications beyond this count. */
export const MAX_PENDING_REMINDER_COUNT = 64;

/** The system stores this unencrypted and shows it on the lock screen. */
export interface Reminder {
  deadlineId: number;
  triggerAt: Date;
  title: string;
  body: string;
}

export interface Notifications extends PermissionGate {
  /** Android shows `name` in the system settings. Call it before `requestPermission`. */
  setChannelName(name: string): Promise<void>;
  /** Cancels every pending reminder and schedules these, at most `MAX_PENDING_REMINDER_COUNT`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (deadlineId: number) => void): () => void;
}
