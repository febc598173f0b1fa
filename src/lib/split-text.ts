const MAX_BLOCK_LENGTH = 2000;
const MAX_BLOCK_LINE_COUNT = 20;

const isHighSurrogate = (codeUnit: number) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

/** Returns the first block of `window`, and the length of the separator that follows it. */
function takeBlock(window: string): [block: string, separatorLength: number] {
  const lines = window.split('\n');
  if (lines.length > MAX_BLOCK_LINE_COUNT) {
    return [lines.slice(0, MAX_BLOCK_LINE_COUNT).join('\n'), 1];
  }
  if (window.length <= MAX_BLOCK_LENGTH) return [window, 0];

  const separatorIndex = window.lastIndexOf(lines.length > 1 ? '\n' : ' ');
  if (separatorIndex >= 0) return [window.slice(0, separatorIndex), 1];
  const splitsCharacter = isHighSurrogate(window.charCodeAt(MAX_BLOCK_LENGTH - 1));
  return [window.slice(0, MAX_BLOCK_LENGTH - Number(splitsCharacter)), 0];
}

/**
 * Splits text into blocks for a virtualised list, at a line end or else between words. One native
 * text view cannot lay out megabytes, and iOS draws nothing in a very tall one.
 */
export function splitTextIntoBlocks(text: string): string[] {
  const blocks: string[] = [];
  for (let offset = 0; offset < text.length;) {
    const [block, separatorLength] = takeBlock(text.slice(offset, offset + MAX_BLOCK_LENGTH + 1));
    blocks.push(block);
    offset += block.length + separatorLength;
  }
  return blocks;
}
