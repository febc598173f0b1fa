import type { TrustedAuthority, TrustedList } from './trusted-list.types';

const ACTIVE_STATUSES = ['granted', 'accredited', 'undersupervision'];

const indexes = new WeakMap<TrustedList, Map<string, TrustedAuthority[]>>();

function indexBySubject({ authorities }: TrustedList): Map<string, TrustedAuthority[]> {
  const index = new Map<string, TrustedAuthority[]>();
  for (const authority of authorities) {
    index.set(authority.subjectKey, [...(index.get(authority.subjectKey) ?? []), authority]);
  }
  return index;
}

/** One name can have several keys, and one key several services. */
export function findAuthorities(trustedList: TrustedList, subjectKey: string): TrustedAuthority[] {
  const index = indexes.get(trustedList) ?? indexBySubject(trustedList);
  indexes.set(trustedList, index);
  return index.get(subjectKey) ?? [];
}

export function isActiveAt({ statusHistory }: TrustedAuthority, time: Date): boolean {
  const timestamp = time.toISOString();
  const change = statusHistory.find(({ since }) => since <= timestamp);
  return change !== undefined && ACTIVE_STATUSES.includes(change.status);
}
