import type { PermissionGate } from '../permission';

type QueryPermission = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

export function createPermissionGate(
  getResponse: QueryPermission,
  requestResponse: QueryPermission,
): PermissionGate {
  return {
    async getPermission() {
      // Android reports "denied" while it would still show the prompt.
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestResponse();
      return granted ? 'granted' : 'denied';
    },
  };
}
