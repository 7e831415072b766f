import type { Printing } from '../../src/device/printing';

const PAGE_CONTENT =
  'BT /F1 12 Tf 48 720 Td (On a phone, this file is the printed document.) Tj ET';
const PDF_OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
  `<< /Length ${PAGE_CONTENT.length} >>\nstream\n${PAGE_CONTENT}\nendstream`,
  '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
];

/** Records each document and returns a fixed one-page PDF, because a web page cannot print to a file. */
export class FakePrinting implements Printing {
  readonly documents: string[] = [];

  async createPdf(html: string): Promise<Uint8Array<ArrayBuffer>> {
    this.documents.push(html);
    return new TextEncoder().encode(buildPdfText());
  }
}

function buildPdfText(): string {
  const entryCount = PDF_OBJECTS.length + 1;
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of PDF_OBJECTS.entries()) {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return body + offsetTable + trailer;
}
