import { MAX_CONTAINER_DEPTH, MAX_ZIP_DEPTH } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';
import type { SignatureReport } from '@/parsers/cades/cades.types';
import { describeXadesSignature } from '@/parsers/cades/describe-xades';
import { isEnvelope } from '@/parsers/cades/detect-envelope';
import { openEnvelope } from '@/parsers/cades/open-envelope';
import { isEmail } from '@/parsers/email/detect-email';
import type { ParsedEmail } from '@/parsers/email/email.types';
import { parseEmail } from '@/parsers/email/parse-email';
import {
  isInvoiceRoot,
  parseInvoices,
  readXadesCertificates,
  readXadesSigningTime,
} from '@/parsers/fatturapa/parse-invoices';
import { ParseError } from '@/parsers/parse-error';
import { isSdiRoot, parseSdiMessage } from '@/parsers/sdi/parse-sdi-message';
import type { SdiMessage } from '@/parsers/sdi/sdi.types';
import { isXml, parseXml, readXmlRootName } from '@/parsers/xml/parse-xml';
import { isZip } from '@/parsers/zip/detect-zip';
import { openZip } from '@/parsers/zip/open-zip';
import type { ZipEntry } from '@/parsers/zip/zip.types';
import type { Platform } from '@/platform/platform';

import type { InvoiceBody } from '../invoices/invoice.types';
import type { ImportReason } from './import.types';

/** How many containers enclose a file. */
export interface Nesting {
  containerCount: number;
  zipCount: number;
}

export const TOP_LEVEL: Nesting = { containerCount: 0, zipCount: 0 };

export interface InvoicesContent {
  type: 'invoices';
  bodies: InvoiceBody[];
  /** The XAdES layer, when the XML itself is signed. */
  layers: SignatureReport[];
}

export interface EnvelopeContent {
  type: 'envelope';
  /** Outermost first: directly nested envelopes are one document. */
  layers: SignatureReport[];
  /** Null for a detached signature. */
  signed: { bytes: Bytes; content: FileContent } | null;
}

export type FileContent =
  | InvoicesContent
  | EnvelopeContent
  | { type: 'sdi-message'; message: SdiMessage }
  | { type: 'email'; email: ParsedEmail; innerNesting: Nesting }
  | { type: 'zip'; entries: ZipEntry[]; innerNesting: Nesting }
  | { type: 'pdf' }
  | { type: 'unsupported'; reason: ImportReason }
  | { type: 'unreadable'; reason: ImportReason };

/** Readers accept a PDF header anywhere in the first 1,024 bytes. */
function isPdf(bytes: Bytes): boolean {
  return String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');
}

function readXml(bytes: Bytes): FileContent {
  const rootName = readXmlRootName(bytes) ?? parseXml(bytes).rootName;
  if (!isInvoiceRoot(rootName) && !isSdiRoot(rootName)) {
    return { type: 'unsupported', reason: 'unrelated-xml' };
  }
  const xml = parseXml(bytes);
  if (isSdiRoot(xml.rootName)) return { type: 'sdi-message', message: parseSdiMessage(xml) };

  const { hasUnreadableCharacters } = xml;
  const certificates = readXadesCertificates(xml);
  return {
    type: 'invoices',
    bodies: parseInvoices(xml).map((invoice, bodyIndex) => ({
      invoice,
      bodyIndex,
      hasUnreadableCharacters,
    })),
    layers: certificates ? [describeXadesSignature(certificates, readXadesSigningTime(xml))] : [],
  };
}

async function readZip(bytes: Bytes, nesting: Nesting): Promise<FileContent> {
  const { isOfficeFile, entries } = await openZip(bytes);
  if (isOfficeFile) return { type: 'unsupported', reason: 'unsupported-type' };
  if (nesting.zipCount >= MAX_ZIP_DEPTH) return { type: 'unreadable', reason: 'zip-too-deep' };
  if (entries.length === 0) return { type: 'unreadable', reason: 'zip-empty' };
  return { type: 'zip', entries, innerNesting: { ...nesting, zipCount: nesting.zipCount + 1 } };
}

async function readEmail(bytes: Bytes, innerNesting: Nesting): Promise<FileContent> {
  return { type: 'email', email: await parseEmail(bytes), innerNesting };
}

async function readEnvelope(
  bytes: Bytes,
  nesting: Nesting,
  platform: Platform,
): Promise<FileContent> {
  const { content: signedBytes, report } = await openEnvelope(bytes, {
    subtle: platform.cryptography.subtle,
    trustedList: platform.getTrustedList(),
    now: platform.clock.getNow(),
  });
  if (!signedBytes) return { type: 'envelope', layers: [report], signed: null };

  const content = await readContent(signedBytes, nesting, platform);
  return content.type === 'envelope'
    ? { ...content, layers: [report, ...content.layers] }
    : { type: 'envelope', layers: [report], signed: { bytes: signedBytes, content } };
}

function findContainerReader(bytes: Bytes) {
  if (isZip(bytes)) return readZip;
  if (isEnvelope(bytes)) return readEnvelope;
  return isEmail(bytes) ? readEmail : null;
}

async function detectAndParse(
  bytes: Bytes,
  nesting: Nesting,
  platform: Platform,
): Promise<FileContent> {
  if (bytes.length === 0) return { type: 'unreadable', reason: 'file-empty' };
  if (isXml(bytes)) return readXml(bytes);

  const readContainer = findContainerReader(bytes);
  if (!readContainer) {
    return isPdf(bytes) ? { type: 'pdf' } : { type: 'unsupported', reason: 'unsupported-type' };
  }
  if (nesting.containerCount >= MAX_CONTAINER_DEPTH) {
    return { type: 'unreadable', reason: 'container-too-deep' };
  }
  return readContainer(bytes, { ...nesting, containerCount: nesting.containerCount + 1 }, platform);
}

export function getReadFailureReason(error: unknown): ImportReason {
  return error instanceof ParseError ? error.code : 'file-unreadable';
}

/** Detects the type by content, parses it and verifies envelopes. It stores nothing and never throws. */
export function readContent(
  bytes: Bytes,
  nesting: Nesting,
  platform: Platform,
): Promise<FileContent> {
  return detectAndParse(bytes, nesting, platform).catch((error: unknown) => ({
    type: 'unreadable',
    reason: getReadFailureReason(error),
  }));
}
