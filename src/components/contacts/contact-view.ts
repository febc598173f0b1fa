import type { TFunction } from 'i18next';

import type { ContactBalance, ContactSummary } from '@/services/contacts/contact.types';

export function countDocuments(balances: readonly ContactBalance[]): number {
  return balances.reduce((count, { documentCount }) => count + documentCount, 0);
}

export function getRoleLabel({ balances }: ContactSummary, t: TFunction): string {
  const [direction, otherDirection] = new Set(balances.map((balance) => balance.direction));
  return t(`contacts.roles.${otherDirection ? 'both' : (direction ?? 'none')}`);
}

/** An open credit reverses who owes whom. */
export function describeOpenAmount({ direction, openCents }: ContactBalance, t: TFunction): string {
  const isOwedByUser = (direction === 'received') === openCents >= 0;
  return t(isOwedByUser ? 'contacts.toPay' : 'contacts.toCollect');
}
