import { MAX_CONTAINER_DEPTH } from '@/constants/limits';

import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes, buildInvoiceXml } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { listListedFileNames } from '../../../test/support/archive-contents';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

const invoiceBytes = buildInvoiceBytes();

async function importEnvelope(services, content, options = {}, fileName = 'a.xml.p7m') {
  return importFile(services, fileName, await buildEnvelope(content, options));
}

async function getSignatureStatus({ documentService }, documentId) {
  return (await documentService.getDocument(documentId)).signatureStatus;
}

describe('a signed invoice', () => {
  it('is one row in Documents: the invoice', async () => {
    const services = await createTestServices();

    await importEnvelope(services, invoiceBytes);

    expect(await listListedFileNames(services)).toEqual(['a.xml']);
  });

  it('stays readable when its signature is invalid', async () => {
    const services = await createTestServices();

    const result = await importEnvelope(services, invoiceBytes, { isContentAltered: true });

    expect(result).toMatchObject({
      status: 'imported',
      format: 'invoice',
      signatureStatus: 'invalid',
    });
  });

  it('takes the worst status of nested envelopes', async () => {
    const services = await createTestServices();
    const inner = await buildEnvelope(invoiceBytes, { isIssuerUntrusted: true });

    const { documentIds } = await importEnvelope(services, inner);

    expect(await getSignatureStatus(services, documentIds[0])).toBe('indeterminate');
  });

  it('lists the layers of nested envelopes outermost first', async () => {
    const services = await createTestServices();
    const inner = await buildEnvelope(invoiceBytes, { signerName: 'Inner' });

    const { documentIds } = await importEnvelope(services, inner, { signerName: 'Outer' });

    const layers = await services.documentService.getSignatureLayers(documentIds[0]);
    expect(layers.map(({ signers }) => signers[0].certificate.commonName)).toEqual([
      'Outer',
      'Inner',
    ]);
  });

  it('is never presented as unsigned when the XML itself is signed', async () => {
    const services = await createTestServices();
    const signature =
      '<ds:Signature xmlns:ds="http://www.w3.org/2000/09/xmldsig#"><ds:SignedInfo/></ds:Signature>';
    const xml = buildInvoiceXml().replace(/<\/[^>]+>\s*$/, (rootEnd) => signature + rootEnd);

    const { documentIds } = await importFile(services, 'a.xml', new TextEncoder().encode(xml));

    expect(await getSignatureStatus(services, documentIds[0])).toBe('not-checked');
  });
});

describe('a new envelope around a stored invoice', () => {
  it('becomes its signature when the content is byte-identical', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services);

    await importEnvelope(services, invoiceBytes);

    expect(await getSignatureStatus(services, invoiceId)).toBe('valid');
  });

  it('does not become its signature when the bytes differ', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services);

    await importEnvelope(services, new TextEncoder().encode(`${buildInvoiceXml()}\n`));

    expect(await getSignatureStatus(services, invoiceId)).toBe('none');
  });

  it('shows its own result on the import row', async () => {
    const services = await createTestServices();
    await importEnvelope(services, invoiceBytes);

    const result = await importEnvelope(services, invoiceBytes, { isSignatureAltered: true });

    expect(result).toMatchObject({ status: 'duplicate', signatureStatus: 'invalid' });
  });

  it('does not degrade a valid signature', async () => {
    const services = await createTestServices();
    const { documentIds } = await importEnvelope(services, invoiceBytes);

    await importEnvelope(services, invoiceBytes, { isSignatureAltered: true });

    expect(await getSignatureStatus(services, documentIds[0])).toBe('valid');
  });
});

describe('any other envelope', () => {
  it('is one row in Documents around a PDF', async () => {
    const services = await createTestServices();

    await importEnvelope(services, buildPdf(), {}, 'contract.pdf.p7m');

    expect(await listListedFileNames(services)).toEqual(['contract.pdf.p7m']);
  });

  it('names its content after the detected type', async () => {
    const services = await createTestServices();

    const { envelopeId } = await importEnvelope(services, buildPdf(), {}, 'contract.P7M');

    expect((await services.documentService.listContents(envelopeId)).documents).toMatchObject([
      { fileName: 'contract.pdf' },
    ]);
  });

  it('keeps its content when a separately imported copy is deleted', async () => {
    const services = await createTestServices();
    const { documentIds } = await importFile(services, 'contract.pdf', buildPdf());
    const { envelopeId } = await importEnvelope(services, buildPdf());

    await services.documentService.deleteDocuments(documentIds);

    expect((await services.documentService.listContents(envelopeId)).documents).toHaveLength(1);
  });

  it('still holds one file when it is imported again beside a separate copy', async () => {
    const services = await createTestServices();
    const envelope = await buildEnvelope(buildPdf());
    await importFile(services, 'contract.pdf', buildPdf());
    await importFile(services, 'a.p7m', envelope);

    const { envelopeId } = await importFile(services, 'a.p7m', envelope);

    expect((await services.documentService.listContents(envelopeId)).totalCount).toBe(1);
  });

  it('is a duplicate the second time', async () => {
    const services = await createTestServices();
    const envelope = await buildEnvelope(buildPdf());
    await importFile(services, 'a.p7m', envelope);

    const result = await importFile(services, 'a.p7m', envelope);

    expect(result).toMatchObject({ status: 'duplicate', storedDocumentIds: [] });
  });

  it('is stored with the cause when the invoice inside is unreadable', async () => {
    const services = await createTestServices();

    const result = await importEnvelope(services, invoiceBytes.slice(0, 900), {
      isContentAltered: true,
    });

    expect(result).toMatchObject({
      status: 'imported',
      reason: 'xml-truncated',
      signatureStatus: 'invalid',
    });
  });

  it('is stored when its content is detached', async () => {
    const result = await importEnvelope(await createTestServices(), buildPdf(), {
      isDetached: true,
    });

    expect(result).toMatchObject({ status: 'imported', signatureStatus: 'indeterminate' });
  });

  it('names the limit when envelopes nest too deep', async () => {
    let bytes = invoiceBytes;
    for (let layer = 0; layer <= MAX_CONTAINER_DEPTH; layer += 1)
      bytes = await buildEnvelope(bytes);

    const result = await importFile(await createTestServices(), 'deep.p7m', bytes);

    expect(result.reason).toBe('container-too-deep');
  });
});
