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

/**
 * fast-xml-parser reads text one character at a time but finds the end of a CDATA section natively,
 * which is ten times as fast on megabytes of base64. `readBase64` resolves the references in it.
 */
function prepareText(content: string, index: number, elementName: string | undefined): string {
  if (content.includes('&') && BARE_AMPERSAND.test(content)) {
    throw createMalformedError(index, 'unescaped ampersand in the text');
  }
  const isBase64 = elementName === 'Attachment' || elementName?.endsWith(':Attachment');
  return isBase64 && !content.includes(']]>') ? `<![CDATA[${content}]]>` : content;
}

/** Reads the element that starts at `startIndex`. `endIndex` is the index after its end tag. */
function scanElement(text: string, startIndex: number): { source: string; endIndex: number } {
  const openNames: (string | undefined)[] = [];
  const parts: string[] = [];
  let index = startIndex;
  do {
    const tagIndex = text.indexOf('<', index);
    if (tagIndex === -1) throw createTruncatedError(text);
    const content = text.slice(index, tagIndex);
    const tag = matchTag(text, tagIndex);
    const isIndentation = tag !== null && content.trim() === '';
    if (!isIndentation) parts.push(prepareText(content, index, openNames[openNames.length - 1]));
    if (!tag) {
      index = skipMarkup(text, tagIndex);
      if (text.startsWith('<![CDATA[', tagIndex)) parts.push(text.slice(tagIndex, index));
      continue;
    }
    const isEndTag = tag[1] === '/';
    const isSelfClosing = tag[3] === '/';
    if (isEndTag && (openNames.pop() !== tag[2] || isSelfClosing)) {
      throw createMalformedError(tagIndex, 'mismatched end tag');
    }
    if (!isEndTag && !isSelfClosing && openNames.push(tag[2]) > MAX_XML_DEPTH) {
      throw createMalformedError(tagIndex, `depth exceeds MAX_XML_DEPTH ${MAX_XML_DEPTH}`);
    }
    parts.push(tag[0]);
    index = tagIndex + tag[0].length;
  } while (openNames.length > 0);
  return { source: parts.join(''), endIndex: index };
}

/**
 * Checks that `text` is well-formed and returns the source of its root element, without comments
 * or indentation. Padding around the root is dropped; a second root is an error, since ignoring it
 * would lose a document.
 *
 * fast-xml-parser accepts truncated and mismatched tags. Its validator is deprecated, reads one
 * character at a time, and does not tell a truncated file from a malformed one.
 */
export function extractRootElement(text: string): string {
  const startIndex = findTag(text, 0);
  if (startIndex === -1) throw createTruncatedError(text);
  const { source, endIndex } = scanElement(text, startIndex);
  const nextTagIndex = findTag(text, endIndex);
  if (nextTagIndex !== -1) throw createMalformedError(nextTagIndex, 'second root element');
  return source;
}
