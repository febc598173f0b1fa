import { MAX_XML_DEPTH } from './extract-root-element';
import { isXml, parseXml, readXmlRootName } from './parse-xml';
import { getText, getTexts } from './xml-element';

const encode = (text: string, encoding: BufferEncoding = 'utf8') =>
  new Uint8Array(Buffer.from(text, encoding));
const encodeUtf16Be = (text: string) => new Uint8Array(Buffer.from(text, 'utf16le').swap16());
const declare = (label: string) => `<?xml version="1.0" encoding="${label}"?>`;
const readRootText = (source: string) => getText(parseXml(encode(source)).root);
const withCode = (code: string) => expect.objectContaining({ code });

const ENCODED_FILES: [string, Uint8Array][] = [
  ['UTF-8 without a declaration', encode('<a>è €</a>')],
  ['UTF-8 with a BOM', encode(`\uFEFF${declare('UTF-8')}<a>è €</a>`)],
  ['UTF-8 whose BOM contradicts the declaration', encode(`\uFEFF${declare('latin1')}<a>è €</a>`)],
  ['UTF-8 declared as UTF-16', encode(`${declare('utf-16')}<a>è €</a>`)],
  ['UTF-16LE with a BOM', encode('\uFEFF<a>è €</a>', 'utf16le')],
  ['UTF-16BE with a BOM', encodeUtf16Be('\uFEFF<a>è €</a>')],
  ['UTF-16LE without a BOM', encode(`${declare('UTF-16')}<a>è €</a>`, 'utf16le')],
  ['windows-1252', encode(`${declare('windows-1252')}<a>è \x80</a>`, 'latin1')],
  [
    'ISO-8859-15 after blank lines',
    encode(`\r\n ${declare('ISO-8859-15')}<a>è \xa4</a>`, 'latin1'),
  ],
];

describe('isXml', () => {
  it.each(ENCODED_FILES)('recognizes %s', (_, bytes) => {
    expect(isXml(bytes)).toBe(true);
  });

  it.each(['', '%PDF-1.4', 'From: <a@example.it>', '\0\0\0<ftyp', '< 3'])('rejects %j', (text) => {
    expect(isXml(encode(text))).toBe(false);
  });
});

describe('readXmlRootName', () => {
  it.each(ENCODED_FILES)('reads %s', (_, bytes) => {
    expect(readXmlRootName(bytes)).toBe('a');
  });

  it.each([
    [
      'a truncated file',
      '<?xml version="1.0"?><?xml-stylesheet href="a"?><p:Root xmlns:p="',
      'Root',
    ],
    ['a long comment', `<!-- <Other> ${'x'.repeat(2000)} --><Root>`, 'Root'],
    ['an internal subset', '<!DOCTYPE Root [<!ENTITY a "b">]><Root>', 'Root'],
    ['HTML', '<!doctype html>\n<html lang="it">', 'html'],
    ['a file that ends inside the name', '<?xml version="1.0"?><Roo', null],
  ])('handles %s', (_, source, expected) => {
    expect(readXmlRootName(encode(source))).toBe(expected);
  });
});

describe('parseXml', () => {
  it.each(ENCODED_FILES)('decodes %s', (_, bytes) => {
    const xml = parseXml(bytes);

    expect([getText(xml.root), xml.hasUnreadableCharacters]).toEqual(['è €', false]);
  });

  it('flags bytes that are invalid in the declared encoding', () => {
    const xml = parseXml(encode(`${declare('UTF-8')}<a>città</a>`, 'latin1'));

    expect([getText(xml.root), xml.hasUnreadableCharacters]).toEqual(['citt\uFFFD', true]);
  });

  it('names an unknown encoding', () => {
    expect(() => parseXml(encode(`${declare('x-unknown')}<a/>`))).toThrow(
      withCode('xml-unknown-encoding'),
    );
  });

  it('matches elements by local name and keeps values as text', () => {
    const xml = parseXml(encode('<p:a x="1>2"><q:b> 007 </q:b><b>12E3</b><b/></p:a>'));

    expect([xml.rootName, getTexts(xml.root, 'b')]).toEqual(['a', ['007', '12E3']]);
  });

  it('decodes entities exactly once', () => {
    expect(readRootText('<a>R&amp;S citt&#224; &#x20AC; &amp;lt;b&gt; &#38;amp;</a>')).toBe(
      'R&S città € &lt;b> &amp;',
    );
  });

  it('keeps a reference that XML does not define', () => {
    expect(readRootText('<a>&egrave; &#0; &#xD800; &#x110000;</a>')).toBe(
      '&egrave; &#0; &#xD800; &#x110000;',
    );
  });

  it('keeps CDATA literal, with the spaces around it', () => {
    expect(readRootText('<a>x <![CDATA[<b> & &amp;]]> <![CDATA[y]]><!-- & --> z</a>')).toBe(
      'x <b> & &amp; y z',
    );
  });

  it('ignores padding and comments after the root', () => {
    expect(readRootText('<a>1</a>\r\n<!-- end -->\0\0\x1a')).toBe('1');
  });

  it.each(['', '<a>', '<a><b>1</b', '<a x="1', '<a><![CDATA[1', '<a><!-- 1', '<a>1\0\0'])(
    'reports %j as truncated',
    (source) => {
      expect(() => parseXml(encode(source))).toThrow(withCode('xml-truncated'));
    },
  );

  it.each([
    ['a mismatched end tag', '<a><b></c></a>'],
    ['a missing end tag', '<a><b></a>'],
    ['an unescaped ampersand', '<a>R & S</a>'],
    ['an unescaped less-than sign', '<a>1 < 2</a>'],
    ['an unquoted attribute', '<a x=1></a>'],
    ['a second root', '<a/><?xml version="1.0"?><a/>'],
    ['an entity declaration', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'],
    ['a reserved name', '<a><__proto__>1</__proto__></a>'],
    ['excessive depth', '<a>'.repeat(MAX_XML_DEPTH + 1) + '</a>'.repeat(MAX_XML_DEPTH + 1)],
  ])('reports %s as malformed', (_, source) => {
    expect(() => parseXml(encode(source))).toThrow(withCode('xml-malformed'));
  });
});
