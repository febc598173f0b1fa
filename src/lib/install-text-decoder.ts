import { MultiEncodingTextDecoder } from './multi-encoding-text-decoder';

// Expo's TextDecoder supports UTF-8 only, but decodes it 3 to 6 times as fast as the library
// without a JIT, so it keeps that encoding. The label `iso-8859-1` selects windows-1252.
globalThis.TextDecoder = new Proxy(globalThis.TextDecoder, {
  construct: (RuntimeTextDecoder, [label = 'utf-8', options]: [string?, TextDecoderOptions?]) =>
    /^utf-?8$/i.test(label)
      ? new RuntimeTextDecoder(label, options)
      : new MultiEncodingTextDecoder(label, options),
});
