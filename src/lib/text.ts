type OptionalText = string | null | undefined | false;

export function listPresentTexts(texts: readonly OptionalText[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}

export function joinTexts(texts: readonly OptionalText[], separator = ' · '): string {
  return listPresentTexts(texts).join(separator);
}

/** Cuts between code points, so that the UTF-8 form has at most `maxByteCount` bytes. */
export function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  if (encoder.encode(text).length <= maxByteCount) return text;
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}
