export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt, if it still allows one. */
  requestAccess(): Promise<PermissionStatus>;
}
