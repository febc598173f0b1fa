export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt when the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}
