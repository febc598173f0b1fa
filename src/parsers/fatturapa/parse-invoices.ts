import { decodeBase64 } from '@/lib/binary-string';
import type { Bytes } from '@/lib/bytes';
import type { IsoTimestamp } from '@/lib/dates';

import { ParseError } from '../parse-error';
import type { XmlDocument } from '../xml/parse-xml';
import { getChild, getChildren, getText } from '../xml/xml-element';
import { readBase64 } from '../xml/xml-values';
import { computeAmounts } from './compute-amounts';
import { readAttachment } from './embedded-attachments';
import type { ParsedInvoice } from './fatturapa.types';
import { readBody } from './read-body';
import { readParty } from './read-party';

const ORDINARY_ROOT = 'FatturaElettronica';
const SIMPLIFIED_ROOT = 'FatturaElettronicaSemplificata';
const BODY = 'FatturaElettronicaBody';

export function isInvoiceRoot(rootName: string): boolean {
  return rootName === ORDINARY_ROOT || rootName === SIMPLIFIED_ROOT;
}

/** Returns one invoice for each body, in the file's order. One unreadable body fails the file. */
export function parseInvoices(xml: XmlDocument): ParsedInvoice[] {
  const header = getChild(xml.root, 'FatturaElettronicaHeader');
  const supplier = readParty(getChild(header, 'CedentePrestatore'));
  const customer = readParty(getChild(header, 'CessionarioCommittente'));
  const bodies = getChildren(xml.root, BODY);
  if (!(supplier.vatId ?? supplier.taxCode ?? supplier.name)) {
    throw new ParseError('invoice-incomplete', 'the header identifies no CedentePrestatore');
  }
  if (bodies.length === 0) throw new ParseError('invoice-incomplete', `the root has no ${BODY}`);

  return bodies.map((body) => {
    const stated = { ...readBody(body, xml.rootName === SIMPLIFIED_ROOT), supplier, customer };
    const { statedTotalCents, summaryRoundingCents, ...invoice } = stated;
    return { ...invoice, amounts: computeAmounts(stated) };
  });
}

/** The indexes are those of `parseInvoices` and of the invoice's `attachments`. */
export function readEmbeddedAttachment(
  xml: XmlDocument,
  bodyIndex: number,
  attachmentIndex: number,
): { fileName: string; bytes: Bytes } {
  const body = getChildren(xml.root, BODY)[bodyIndex] ?? null;
  const attachment = getChildren(body, 'Allegati')[attachmentIndex];
  const location = `bodyIndex ${bodyIndex}, attachmentIndex ${attachmentIndex}`;
  if (!attachment) throw new RangeError(`no attachment at ${location}`);
  const { fileName, base64 } = readAttachment(attachment);
  const bytes = decodeBase64(base64);
  if (!bytes) throw new ParseError('xml-malformed', `the attachment at ${location} is not base64`);
  return { fileName, bytes };
}

/** Returns the DER certificates of the XAdES signatures, or null when the file has no signature. */
export function readXadesCertificates(xml: XmlDocument): Bytes[] | null {
  const signatures = getChildren(xml.root, 'Signature');
  if (signatures.length === 0) return null;
  return signatures
    .flatMap((signature) => getChildren(getChild(signature, 'KeyInfo'), 'X509Data'))
    .flatMap((data) => getChildren(data, 'X509Certificate'))
    .map((certificate) => decodeBase64(readBase64(certificate)))
    .filter((bytes): bytes is Bytes => bytes !== null && bytes.length > 0);
}

/** Returns the time that the first XAdES signature claims. A time without an offset is read as UTC. */
export function readXadesSigningTime(xml: XmlDocument): IsoTimestamp | null {
  const text = getChildren(getChild(xml.root, 'Signature'), 'Object')
    .map((object) => getChild(object, 'QualifyingProperties', 'SignedProperties'))
    .map((properties) => getText(properties, 'SignedSignatureProperties', 'SigningTime'))
    .find((time) => time !== null);
  if (!text) return null;
  const time = new Date(/(?:Z|[+-]\d{2}:\d{2})$/.test(text) ? text : `${text}Z`);
  return Number.isNaN(time.getTime()) ? null : time.toISOString();
}
