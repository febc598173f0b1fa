import { MAX_CONTAINER_DEPTH } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';
import { createTimeSlicer } from '@/lib/scheduling';

import { ParseError } from '../parse-error';
import type { EmailAttachment, ParsedEmail } from './email.types';
import { parseMimeMessage } from './mime-message';
import { findPecEnvelope, hasPecHeader, type PecEnvelope } from './pec-envelope';

/** Null when the inner message cannot be opened; it then stays an attachment. */
type InnerMessageParser = (attachment: EmailAttachment) => Promise<ParsedEmail | null>;

const FORWARD_SUBJECT_PATTERN = /^\[?(fwd?|i|inoltr[ao])\s*:/i;

function replaceAttachment(
  attachments: EmailAttachment[],
  replaced: EmailAttachment | undefined,
  replacements: EmailAttachment[],
): EmailAttachment[] {
  return attachments.flatMap((attachment) => (attachment === replaced ? replacements : attachment));
}

async function openEnvelope(
  outer: ParsedEmail,
  { pecType, isReceipt, certificationData, innerMessage }: PecEnvelope,
  parseInnerMessage: InnerMessageParser,
): Promise<ParsedEmail> {
  const attachments = outer.attachments.filter((attachment) => attachment !== certificationData);
  const inner = innerMessage && (await parseInnerMessage(innerMessage));
  if (!inner) return { message: { ...outer.message, pecType }, attachments };

  const message = isReceipt ? outer.message : inner.message;
  return {
    message: {
      ...message,
      sentAt: message.sentAt ?? outer.message.sentAt,
      // The inner message has a type when it forwards a PEC, and its content is what is shown.
      pecType: message.pecType ?? pecType,
    },
    attachments: replaceAttachment(attachments, innerMessage, inner.attachments),
  };
}

/** A message that encloses a PEC among other documents is more than a forward, and stays itself. */
async function openForwardedPec(
  outer: ParsedEmail,
  parseInnerMessage: InnerMessageParser,
): Promise<ParsedEmail | null> {
  const { message, attachments } = outer;
  const [pec, secondPec] = attachments.filter(({ bytes }) => hasPecHeader(bytes));
  const isForward = attachments.length === 1 || FORWARD_SUBJECT_PATTERN.test(message.subject);
  if (!pec || secondPec || !isForward) return null;

  const inner = await parseInnerMessage(pec);
  if (!inner?.message.pecType) return null;
  return {
    message: inner.message,
    attachments: replaceAttachment(attachments, pec, inner.attachments),
  };
}

async function parseAtDepth(
  bytes: Bytes,
  depth: number,
  yieldIfDue: () => Promise<void>,
): Promise<ParsedEmail> {
  const parseInnerMessage: InnerMessageParser = async (attachment) => {
    if (depth >= MAX_CONTAINER_DEPTH) return null;
    try {
      return await parseAtDepth(attachment.bytes, depth + 1, yieldIfDue);
    } catch (error) {
      if (error instanceof ParseError) return null;
      throw error;
    }
  };

  const mimeMessage = await parseMimeMessage(bytes, yieldIfDue);
  const email = { message: mimeMessage.message, attachments: mimeMessage.attachments };
  const envelope = findPecEnvelope(mimeMessage);
  if (envelope) return openEnvelope(email, envelope, parseInnerMessage);
  return (await openForwardedPec(email, parseInnerMessage)) ?? email;
}

/**
 * A PEC, or a message that only forwards one, becomes the message inside it. A PEC receipt keeps
 * its own text and gains the attachments of the message that it embeds. Any other attached message
 * is returned as an `.eml` attachment.
 */
export function parseEmail(bytes: Bytes): Promise<ParsedEmail> {
  return parseAtDepth(bytes, 1, createTimeSlicer());
}
