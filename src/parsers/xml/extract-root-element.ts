import { ParseError } from '../parse-error';

export const MAX_XML_DEPTH = 64;

const TAG =
  /<(\/?)([A-Za-z_\u00c0-\uffff][^\s<>/"'=&]*)(?:\s+[^\s<>/"'=]+\s*=\s*(?:"[^"]*"|'[^']*'))*\s*(\/?)>/y;
const BARE_AMPERSAND = /&(?!#?\w+;)/;
const NON_ELEMENT_MARKUP = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
  { opening: '<!DOCTYPE', closing: '>' },
];

function createMalformedError(index: number, fault: string): ParseError {
  return new ParseError('xml-malformed', `${fault} at index ${index}`);
}

function createTruncatedError(text: string): ParseError {
  return new ParseError('xml-truncated', `text of length ${text.length} ends inside the document`);
}

/** Returns the index after the comment, CDATA section or declaration that starts at `index`. */
function skipMarkup(text: string, index: number): number {
  const markup = NON_ELEMENT_MARKUP.find(({ opening }) => text.startsWith(opening, index));
  if (!markup && text.includes('>', index)) throw createMalformedError(index, 'invalid tag');
  const closingIndex = markup ? text.indexOf(markup.closing, index + markup.opening.length) : -1;
  if (!markup || closingIndex === -1) throw createTruncatedError(text);
  // Only an internal subset can declare entities, so refusing it rules out entity expansion.
  if (markup.opening === '<!DOCTYPE' && text.slice(index, closingIndex).includes('[')) {
    throw createMalformedError(index, 'DOCTYPE with an internal subset');
  }
  return closingIndex + markup.closing.length;
}

function matchTag(text: string, index: number): RegExpExecArray | null {
  TAG.lastIndex = index;
  return TAG.exec(text);
}

/** Returns the index of the first tag at or after `startIndex`, or -1. */
function findTag(text: string, startIndex: number): number {
  let index = text.indexOf('<', startIndex);
  while (index !== -1 && !matchTag(text, index)) index = text.indexOf('<', skipMarkup(text, index));
  return index;
}

/** Returns the index after the end tag of the element that starts at `startIndex`. */
function findElementEnd(text: string, startIndex: number): number {
  const openNames: (string | undefined)[] = [];
  let index = startIndex;
  do {
    const tagIndex = text.indexOf('<', index);
    if (tagIndex === -1) throw createTruncatedError(text);
    const content = text.slice(index, tagIndex);
    if (content.includes('&') && BARE_AMPERSAND.test(content)) {
      throw createMalformedError(index, 'unescaped ampersand in the text');
    }
    const tag = matchTag(text, tagIndex);
    if (!tag) {
      index = skipMarkup(text, tagIndex);
      continue;
    }
    const isEndTag = tag[1] === '/';
    const isSelfClosing = tag[3] === '/';
    if (isEndTag && openNames.pop() !== tag[2]) {
      throw createMalformedError(tagIndex, 'mismatched end tag');
    }
    if (!isEndTag && !isSelfClosing && openNames.push(tag[2]) > MAX_XML_DEPTH) {
      throw createMalformedError(tagIndex, `depth exceeds MAX_XML_DEPTH ${MAX_XML_DEPTH}`);
    }
    index = tagIndex + tag[0].length;
  } while (openNames.length > 0);
  return index;
}

/**
 * Checks that `text` is well-formed and returns the source of its root element. Padding around the
 * root is dropped; a second root is an error, since ignoring it would lose a document.
 *
 * fast-xml-parser accepts truncated and mismatched tags. Its validator is deprecated, reads one
 * character at a time, and does not tell a truncated file from a malformed one.
 */
export function extractRootElement(text: string): string {
  const startIndex = findTag(text, 0);
  if (startIndex === -1) throw createTruncatedError(text);
  const endIndex = findElementEnd(text, startIndex);
  const nextTagIndex = findTag(text, endIndex);
  if (nextTagIndex !== -1) throw createMalformedError(nextTagIndex, 'second root element');
  return text.slice(startIndex, endIndex);
}
