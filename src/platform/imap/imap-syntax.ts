/** A string is sent as it is; bytes are sent as a literal. */
export type CommandArgument = string | Uint8Array;

const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;

/** A quoted string holds printable ASCII only, so any other text travels as a counted literal. */
export function encodeString(text: string): CommandArgument {
  return PRINTABLE_ASCII.test(text) ? quoteString(text) : new TextEncoder().encode(text);
}

export function quoteString(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&')}"`;
}

/** Modified UTF-7 (RFC 3501, 5.1.3). */
export function encodeFolderName(name: string): string {
  return name.replace(/&/g, '&-').replace(/[^\x20-\x7e]+/g, (run) => {
    const utf16 = run.replace(/[^]/g, (character) => {
      const codeUnit = character.charCodeAt(0);
      return String.fromCharCode(codeUnit >> 8, codeUnit & 0xff);
    });
    return `&${btoa(utf16).replace(/=/g, '').replace(/\//g, ',')}-`;
  });
}
