import { XMLParser } from 'fast-xml-parser';

import { ParseError } from '../parse-error';
import { decodeEntities } from './decode-entities';
import { decodeXml, HEAD_LENGTH, readAsciiHead } from './decode-xml';
import { extractRootElement } from './extract-root-element';
import type { XmlElement } from './xml-element';

export interface XmlDocument {
  /** The local name, without a namespace prefix. */
  rootName: string;
  root: XmlElement;
  hasUnreadableCharacters: boolean;
}

/** Covers a licence comment before the root element. */
const MAX_PROLOG_LENGTH = 16_384;
const PROLOG_MARKUP = /<\?[^]*?(?:\?>|$)|<!--[^]*?(?:-->|$)|<!DOCTYPE[^>[]*(?:\[[^\]]*\]\s*)?>/gi;
const ROOT_NAME = /^\s*<(?:[\w.-]+:)?([\w.-]+)[\s/>]/;

const ignoreCall = () => undefined;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  // Conversion would turn the VAT ID 00470550013 and the invoice number 12E3 into numbers.
  parseTagValue: false,
  // Trimming each text node would drop the spaces around a CDATA section.
  trimValues: false,
  // The default decoder leaves numeric references such as `&#224;` undecoded.
  entityDecoder: {
    decode: decodeEntities,
    reset: ignoreCall,
    setXmlVersion: ignoreCall,
    addInputEntities: ignoreCall,
    setExternalEntities: ignoreCall,
  },
  // Skips building a path string for every element.
  jPath: false,
});

/** Looks only at the first bytes: true for any markup, HTML included. */
export function isXml(bytes: Uint8Array): boolean {
  return /^\s*<[?!A-Za-z_]/.test(readAsciiHead(bytes, HEAD_LENGTH));
}

/** Returns the root's local name without parsing the file, which may be broken further on. */
export function readXmlRootName(bytes: Uint8Array): string | null {
  const findRootName = (length: number) =>
    ROOT_NAME.exec(readAsciiHead(bytes, length).replace(PROLOG_MARKUP, ''))?.[1];
  return findRootName(HEAD_LENGTH) ?? findRootName(MAX_PROLOG_LENGTH) ?? null;
}

function parseRootElement(source: string): [string, XmlElement] | undefined {
  try {
    const [rootNode] = parser.parse(source) as Record<string, XmlElement>[];
    return Object.entries(rootNode ?? {})[0];
  } catch {
    // The library's error quotes the document, so it is not kept as the cause.
    return undefined;
  }
}

export function parseXml(bytes: Uint8Array): XmlDocument {
  const text = decodeXml(bytes);
  const rootEntry = parseRootElement(extractRootElement(text));
  if (!rootEntry) throw new ParseError('xml-malformed', 'fast-xml-parser rejects the root element');
  const [rootName, root] = rootEntry;
  return { rootName, root, hasUnreadableCharacters: text.includes('\uFFFD') };
}
