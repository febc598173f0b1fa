import { truncateToBytes } from '@/lib/text';

/** File systems allow 255 bytes; this also leaves room inside Windows' 260-character paths. */
const MAX_STEM_BYTES = 120;
const FALLBACK_STEM = 'file';

// `.xml.p7m` is one extension, so that a signed file still shows what it contains.
const EXTENSION = /(\.[a-z\d]{1,8})?(\.p7m){0,3}$/i;
const RESERVED_CHARACTERS = /[<>:"/\\|?*]/g;
// Control characters, the marks that hide or reverse text, and unpaired surrogates.
const INVISIBLE_CHARACTER =
  /^([^ -~\u00A0-\uFFFF]|[\u200B-\u200F\u2028-\u202E\u2066-\u2069\uFEFF\uD800-\uDFFF])$/;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

function splitFileName(fileName: string) {
  const extensionIndex = fileName.search(EXTENSION);
  return { stem: fileName.slice(0, extensionIndex), extension: fileName.slice(extensionIndex) };
}

/** Returns one path segment that is valid on iOS, Android, Windows and macOS. */
export function toSafeFileName(fileName: string): string {
  const visibleName = Array.from(fileName.normalize('NFC'), (character) =>
    INVISIBLE_CHARACTER.test(character) ? ' ' : character,
  ).join('');
  const { stem, extension } = splitFileName(visibleName.replace(RESERVED_CHARACTERS, '-'));
  const shortStem = truncateToBytes(stem.replace(/^[\s.]+/, ''), MAX_STEM_BYTES);
  const safeStem = shortStem.replace(/[\s.]+$/, '') || FALLBACK_STEM;
  return (WINDOWS_DEVICE_NAME.test(safeStem) ? '_' : '') + safeStem + extension;
}

/** Returns a function that numbers a repeated path: `a.xml`, `a (2).xml`. Case is ignored. */
export function createPathAllocator(): (path: string) => string {
  const useCountByPath = new Map<string, number>();
  return (path) => {
    const { stem, extension } = splitFileName(path);
    let useCount = useCountByPath.get(path.toLowerCase()) ?? 1;
    let uniquePath = path;
    while (useCountByPath.has(uniquePath.toLowerCase())) {
      useCount += 1;
      uniquePath = `${stem} (${useCount})${extension}`;
    }
    useCountByPath.set(uniquePath.toLowerCase(), 1).set(path.toLowerCase(), useCount);
    return uniquePath;
  };
}
