/** Code page 437 from 0x80 to 0xFF. The Encoding Standard, and so TextDecoder, omits it. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

function decodeCp437(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF.charAt(byte - 0x80),
  ).join('');
}

/**
 * Returns the path with `/` as separator. macOS writes UTF-8 without setting the format's UTF-8
 * flag, so the bytes decide: a path that is not valid UTF-8 is in the legacy code page.
 */
export function decodeEntryPath(bytes: Uint8Array): string {
  const utf8Path = new TextDecoder().decode(bytes);
  const path = utf8Path.includes('\ufffd') ? decodeCp437(bytes) : utf8Path;
  return path.replace(/\\/g, '/');
}
