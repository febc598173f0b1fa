import type { Bytes } from '@/lib/bytes';

/** Octal escapes keep the file ASCII, so that string lengths are byte offsets. */
function escapePdfText(text: string): string {
  return text.replace(/[()\\]|[^ -~]/g, (character) => {
    const code = character.charCodeAt(0);
    return code > 0xff ? '?' : `\\${code.toString(8).padStart(3, '0')}`;
  });
}

/** Builds a one-page A4 PDF that shows each line of `text`, which is limited to Latin-1. */
export function buildPdf(text = 'Documento di prova'): Bytes {
  const lines = text.split('\n').map((line) => `(${escapePdfText(line)}) '`);
  const content = `BT /F1 12 Tf 18 TL 72 788 Td ${lines.join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + crossReferences + trailer);
}
