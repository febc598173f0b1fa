const REFERENCE = /&(?:#(x[0-9a-fA-F]+|\d+)|(\w+));/g;
const MAX_CODE_POINT = 0x10ffff;
const PREDEFINED_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
]);

/** Decodes in one pass, so `&amp;lt;` gives `&lt;`. A reference that XML does not define stays. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(REFERENCE, (reference, digits: string | undefined, name: string) => {
    if (digits === undefined) return PREDEFINED_ENTITIES.get(name) ?? reference;
    const codePoint = Number(`0${digits}`);
    const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
    const isCharacter = codePoint > 0 && codePoint <= MAX_CODE_POINT && !isSurrogate;
    return isCharacter ? String.fromCodePoint(codePoint) : reference;
  });
}
