import { toPromise } from '@/lib/to-promise';
import type { PermissionGate, PermissionStatus } from '@/platform/permission';

export interface FakePermission {
  status: PermissionStatus;
  /** The user's answer to the system prompt, which appears only while `status` is undetermined. */
  answer: 'granted' | 'denied';
  requestCount: number;
}

export interface FakePermissionGate extends PermissionGate {
  readonly permission: FakePermission;
}

export function createFakePermissionGate(): FakePermissionGate {
  const permission: FakePermission = { status: 'undetermined', answer: 'granted', requestCount: 0 };

  return {
    permission,
    getPermission: () => Promise.resolve(permission.status),
    requestPermission: () =>
      toPromise(() => {
        permission.requestCount += 1;
        if (permission.status === 'undetermined') permission.status = permission.answer;
        return permission.status;
      }),
  };
}

/** Rejects without the permission, as the native modules do. */
export function runWithPermission<Result>(
  { permission }: FakePermissionGate,
  operation: () => Result,
): Promise<Result> {
  return toPromise(() => {
    if (permission.status !== 'granted') throw new Error(`permission is ${permission.status}`);
    return operation();
  });
}
