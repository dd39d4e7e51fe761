import type { PermissionStatus } from '../../src/services/permission';

/** A permission that has not been requested yet, and that the user grants when asked. */
export function createFakePermission() {
  return {
    permission: 'denied' as PermissionStatus,
    /** What the user chooses in the system prompt. */
    promptAnswer: 'granted' as PermissionStatus,
    permissionRequestCount: 0,

    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      this.permissionRequestCount += 1;
      if (this.permission === 'denied') {
        this.permission = this.promptAnswer;
      }
      return this.permission;
    },
  };
}
