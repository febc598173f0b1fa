import { joinTexts } from '@/lib/text';
import type { SdiMessage, SdiMessageType } from '@/parsers/sdi/sdi.types';

import type { SdiHistoryEntry } from '../sdi/sdi.repository';

/** Each means that the SdI accepted a transmission of the invoice. */
const ACCEPTED_TYPES: readonly SdiMessageType[] = [
  'delivered',
  'not-delivered',
  'accepted-by-recipient',
];

export const isRejection = ({ type }: SdiMessage) =>
  type === 'rejected' || type === 'refused-by-recipient';

/** One line for each reason, as the SdI wrote it. */
export const describeReasons = ({ reasons }: SdiMessage) =>
  reasons.map(({ code, description }) => joinTexts([code, description])).join('\n');

function isSupersededBy(rejection: SdiHistoryEntry, entry: SdiHistoryEntry): boolean {
  // A recipient's refusal follows the delivery of the same transmission, often on the same day.
  if (rejection.type === 'refused-by-recipient' && entry.sdiId === rejection.sdiId) return false;
  return ACCEPTED_TYPES.includes(entry.type) && (entry.date ?? '') >= (rejection.date ?? '');
}

/** Returns the latest rejection that no delivery on or after its date supersedes. */
export function findActiveRejection(history: readonly SdiHistoryEntry[]) {
  return history
    .filter(isRejection)
    .filter((rejection) => !history.some((entry) => isSupersededBy(rejection, entry)))
    .at(-1);
}
