import { createHash } from 'node:crypto';

import fc from 'fast-check';

import type { Bytes } from '@/lib/bytes';

import { buildEmail } from '../builders/email';
import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes } from '../builders/invoice';
import { buildPdf } from '../builders/pdf';
import { buildSdiReceiptBytes } from '../builders/sdi';
import { buildZip } from '../builders/zip';

const INVOICE_FILES = {
  'first.xml': buildInvoiceBytes({ number: '1' }),
  'conflict.xml': buildInvoiceBytes({ number: '1', notes: ['Corrected'] }),
  'lot.xml': buildInvoiceBytes({ bodies: [{ number: '2' }, { number: '3' }] }),
};

const LEAF_FILES = {
  ...INVOICE_FILES,
  'contract.pdf': buildPdf(),
  'receipt.xml': buildSdiReceiptBytes({ invoiceFileName: 'first.xml' }),
  'unmatched.xml': buildSdiReceiptBytes({ invoiceFileName: 'absent.xml' }),
};

type ContainerType = 'zip' | 'email' | 'envelope' | 'altered-envelope';

/** The name of a leaf file, or a container with its contents. */
export type FileTree = keyof typeof LEAF_FILES | [ContainerType, ...FileTree[]];

interface BuiltFile {
  fileName: string;
  content: Bytes;
  /** Of the file itself and of everything inside it, at any depth. */
  hashes: string[];
}

const hashBytes = (bytes: Bytes) => createHash('sha256').update(bytes).digest('hex');

export const INVOICE_HASHES = Object.values(INVOICE_FILES).map(hashBytes);

export function createFileTreeArbitrary(maxDepth: number): fc.Arbitrary<FileTree> {
  const leaf = fc.constantFrom(...Object.keys(LEAF_FILES));
  if (maxDepth === 0) return leaf;
  const child = createFileTreeArbitrary(maxDepth - 1);
  return fc.oneof(
    leaf,
    fc.tuple(fc.constantFrom('envelope', 'altered-envelope'), child),
    fc.tuple(fc.constant('zip'), child, child),
    fc.tuple(fc.constant('email'), child, child),
  );
}

async function buildContainer(type: ContainerType, files: BuiltFile[]) {
  if (type === 'email') return { fileName: 'a.eml', content: buildEmail({ attachments: files }) };
  if (type === 'zip') {
    const entries = files.map(({ fileName, content }, index) => [`${index}/${fileName}`, content]);
    return { fileName: 'a.zip', content: await buildZip(Object.fromEntries(entries)) };
  }
  const [{ fileName, content }] = files;
  const isSignatureAltered = type === 'altered-envelope';
  return {
    fileName: `${fileName}.p7m`,
    content: await buildEnvelope(content, { isSignatureAltered }),
  };
}

const filesByTree = new Map<string, BuiltFile>();
const filesByHash = new Map<string, BuiltFile>();

/** Equal trees give equal bytes, so that containers recur. */
export async function buildFileTree(tree: FileTree): Promise<BuiltFile> {
  const cached = filesByTree.get(JSON.stringify(tree));
  if (cached) return cached;

  const isLeaf = typeof tree === 'string';
  const children: BuiltFile[] = [];
  for (const child of isLeaf ? [] : tree.slice(1)) children.push(await buildFileTree(child));
  const { fileName, content } = isLeaf
    ? { fileName: tree, content: LEAF_FILES[tree] }
    : await buildContainer(tree[0], children);
  const hash = hashBytes(content);
  const file = { fileName, content, hashes: [hash, ...children.flatMap(({ hashes }) => hashes)] };
  filesByTree.set(JSON.stringify(tree), file);
  filesByHash.set(hash, file);
  return file;
}

/** Whether the built file with `containerHash` has the one with `contentHash` inside it. */
export function containsFile(containerHash: string, contentHash: string): boolean {
  return filesByHash.get(containerHash).hashes.slice(1).includes(contentHash);
}
