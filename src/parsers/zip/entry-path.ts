/**
 * Code page 850 from 0x80 to 0xFF, in which Italian Windows writes names. The format's own 437 has
 * the same small letters but lacks `À` and `È`. The Encoding Standard, and so TextDecoder, omits both.
 */
const CP850_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐' +
  '└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0';

function decodeCp850(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CP850_UPPER_HALF.charAt(byte - 0x80),
  ).join('');
}

/**
 * Returns the path with `/` as separator. macOS writes UTF-8 without setting the format's UTF-8
 * flag, so the bytes decide: a path that is not valid UTF-8 is in the legacy code page.
 */
export function decodeEntryPath(bytes: Uint8Array): string {
  const utf8Path = new TextDecoder().decode(bytes);
  const path = utf8Path.includes('\ufffd') ? decodeCp850(bytes) : utf8Path;
  return path.replace(/\\/g, '/');
}
