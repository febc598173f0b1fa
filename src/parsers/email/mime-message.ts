import PostalMime, { type Address, type Email, type Mailbox } from 'postal-mime';

import type { Bytes } from '@/lib/bytes';

import { ParseError } from '../parse-error';
import { listAttachments } from './attachments';
import { skipPreamble } from './detect-email';
import { parseEmailDate } from './email-date';
import type { ParsedEmail } from './email.types';

/** One message as it is written, with any PEC envelope still closed. */
export interface MimeMessage extends ParsedEmail {
  /** Returns the first value of a lowercase field name, or an empty string. */
  getHeader: (name: string) => string;
}

function listMailboxes(addresses: Address[]): Mailbox[] {
  return addresses.flatMap((address) => address.group ?? [address]);
}

async function parseWithPostalMime(bytes: Bytes, yieldIfDue: () => Promise<void>): Promise<Email> {
  try {
    // patches/postal-mime+*.patch adds `onCheckpoint`, and a `text` for HTML-only messages.
    return await PostalMime.parse(skipPreamble(bytes), {
      forceRfc822Attachments: true,
      onCheckpoint: yieldIfDue,
    });
  } catch (cause) {
    throw new ParseError('email-malformed', `message of byteLength ${bytes.length} is malformed`, {
      cause,
    });
  }
}

export async function parseMimeMessage(
  bytes: Bytes,
  yieldIfDue: () => Promise<void>,
): Promise<MimeMessage> {
  const email = await parseWithPostalMime(bytes, yieldIfDue);
  const getHeader = (name: string) => email.headers.find(({ key }) => key === name)?.value ?? '';
  const [sender] = listMailboxes(email.from ? [email.from] : []);

  return {
    getHeader,
    message: {
      subject: email.subject?.trim() ?? '',
      fromName: sender?.name || null,
      fromAddress: sender?.address ?? '',
      toAddresses: listMailboxes(email.to ?? [])
        .map((mailbox) => mailbox.address)
        .filter(Boolean),
      sentAt: parseEmailDate(getHeader('date')),
      bodyText: email.text?.replace(/\r\n/g, '\n').trim() ?? '',
      pecType: null,
    },
    attachments: listAttachments(email),
  };
}
