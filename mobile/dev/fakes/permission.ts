import type { Permission, PermissionStatus } from '@/services/permission';

export class FakePermission implements Permission {
  status: PermissionStatus = 'undetermined';
  /** What the user answers when the system asks. */
  promptAnswer: 'granted' | 'denied' = 'granted';

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async requestAccess(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') this.status = this.promptAnswer;
    return this.status;
  }
}
