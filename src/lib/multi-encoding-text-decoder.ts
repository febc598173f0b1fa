// A module of its own, so that the encodings load with the first text that is not UTF-8.
import '@kayahr/text-encoding/encodings/iso-8859-2';
import '@kayahr/text-encoding/encodings/iso-8859-15';
import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-8';
import '@kayahr/text-encoding/encodings/utf-16';
import '@kayahr/text-encoding/encodings/windows-1250';
import '@kayahr/text-encoding/encodings/windows-1251';
import '@kayahr/text-encoding/encodings/windows-1252';

export { TextDecoder as MultiEncodingTextDecoder } from '@kayahr/text-encoding/no-encodings';
