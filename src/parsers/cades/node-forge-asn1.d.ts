/** The ASN.1 layer alone, without the ciphers and TLS that the package's entry loads. */
declare module 'node-forge/lib/asn1' {
  import type { asn1 } from 'node-forge';

  interface ParseOptions {
    decodeBitStrings: boolean;
    maxDepth: number;
  }

  const layer: Omit<typeof asn1, 'fromDer'> & {
    fromDer(binaryString: string, options: ParseOptions): asn1.Asn1;
  };
  export default layer;
}
