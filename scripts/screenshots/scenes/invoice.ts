import { buildInvoiceBytes, type InvoiceOptions } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { defineScene } from '../define-scene';

type SceneContext = Parameters<Parameters<typeof defineScene>[2]>[0];

const FILE_NAME = 'IT00990000010_00001.xml';
const OTHER_IBAN = 'IT60X0542811101000000123456';

const buildFile = (options: InvoiceOptions, name = FILE_NAME) => ({
  name,
  bytes: buildInvoiceBytes({ date: '2026-12-20', ...options }),
});

async function openInvoice({ app, page, t }: SceneContext, text: string) {
  await app.navigate('InvoiceDetail', { documentId: await app.findDocumentId(text) });
  await page.getByRole('heading', { name: t('payments.title'), exact: true }).waitFor();
}

async function scrollToHeading({ page }: SceneContext, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

const pressButton = ({ page }: SceneContext, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

defineScene('detail', { documents: 'samples' }, async (scene) => {
  const { app, page, t, capture } = scene;
  await openInvoice(scene, '/418');
  await capture();
  await scrollToHeading(scene, t('invoice.items'));
  await capture('items');
  await app.scrollBy(3000);
  await capture('files');
  await pressButton(scene, t('payments.sheet.open'));
  await capture('pay-warning');
  await pressButton(scene, t('payments.sheet.showDetails'));
  await capture('pay');
  await pressButton(scene, t('payments.sheet.markInstalmentPaid'));
  await page.getByRole('radio', { name: t('common.paymentStatus.partial'), checked: true }).click();
  await page.getByLabel(t('payments.amountPrompt.label')).fill('5000');
  await pressButton(scene, t('common.save'));
  await capture('partial-amount');
  await pressButton(scene, t('common.cancel'));
  await pressButton(scene, t('common.moreActions'));
  await capture('menu');
});

defineScene('all-fields', {}, async (scene) => {
  const { app, t, capture } = scene;
  const reasons = [{ code: '00305', description: 'IdFiscaleIVA del cessionario non valido' }];
  await app.importFiles([
    buildFile({
      documentType: 'TD06',
      lines: [
        {
          description: 'Progetto esecutivo',
          quantity: 24,
          unit: 'ore',
          unitPrice: 75,
          discount: 5,
        },
        { description: 'Diritti di segreteria anticipati', unitPrice: 96, vatNature: 'N1' },
      ],
      pensionFund: { rate: 4, type: 'TC04' },
      withholding: { rate: 20 },
      stampDuty: 2,
      splitPayment: true,
      notes: ['Ristrutturazione della biblioteca civica, secondo stato di avanzamento.'],
      references: [{ number: '45', date: '2026-10-02', cig: 'Z1A2B3C4D5', cup: 'B23D21000450004' }],
      payments: [
        {
          iban: 'IT61X0542811101000000123456',
          beneficiary: 'Adige Factor S.p.A.',
          dueDate: '2027-01-04',
        },
      ],
      attachments: [
        { fileName: 'relazione.pdf', description: 'Relazione', bytes: buildPdf('Relazione') },
      ],
    }),
    {
      name: 'NS.xml',
      bytes: buildSdiReceiptBytes({ type: 'rejected', date: '2026-12-21', reasons }),
    },
  ]);
  await openInvoice(scene, FILE_NAME);
  await capture();
  await scrollToHeading(scene, t('invoice.items'));
  await capture('items');
  await scrollToHeading(scene, t('payments.title'));
  await capture('payment');
  await app.scrollBy(3000);
  await capture('files');
});

defineScene('balances', {}, async (scene) => {
  const { app, page, t, capture } = scene;
  await app.importFiles([
    buildFile({ number: '7', payments: [{ method: 'MP19' }] }, 'direct-debit.xml'),
    buildFile(
      { documentType: 'TD04', references: [{ type: 'invoice', number: '7' }], payments: [] },
      'credit.xml',
    ),
    buildFile({ documentType: 'TD17', payments: [] }, 'self-invoice.xml'),
  ]);
  for (const name of ['direct-debit', 'credit', 'self-invoice']) {
    await openInvoice(scene, `${name}.xml`);
    await capture(name);
    await app.scrollBy(3000);
    await capture(`${name}-payment`);
    await pressButton(scene, t('common.back'));
  }
  await app.navigate('InvoiceDetail', { documentId: 999 });
  await page.getByText(t('documentDetail.missing.title')).waitFor();
  await capture('deleted');
  await app.runControl('failDatabaseReads');
  await app.navigate('InvoiceDetail', { documentId: 998 });
  await page.getByText(t('common.loadFailed.title')).last().waitFor();
  await capture('error');
});

defineScene('comparison', {}, async (scene) => {
  const { app, page, t, capture } = scene;
  await app.importFiles([
    buildFile({ statedTotal: 130 }),
    buildFile({ lines: [{ unitPrice: 110 }], payments: [{ iban: OTHER_IBAN }] }, 'fattura (2).xml'),
  ]);
  await openInvoice(scene, FILE_NAME);
  await capture('warning');
  await pressButton(scene, t('invoice.warnings.compare'));
  await page.getByText(t('invoice.comparison.explanation')).waitFor();
  await capture();
  await pressButton(scene, t('invoice.comparison.adopt'));
  await capture('confirmation');
});

defineScene('stress', { documents: 'stress' }, async (scene) => {
  const { page, t, capture } = scene;
  await openInvoice(scene, 'S0001');
  await capture();
  await scrollToHeading(scene, t('invoice.items'));
  await capture('items');
  await pressButton(scene, t('common.back'));
  await openInvoice(scene, 'S0002');
  await pressButton(scene, t('invoice.showAllLines', { count: 300 }));
  await page
    .getByText(t('invoice.lineCount', { count: 300 }))
    .last()
    .waitFor();
  await capture('lines');
  await page.getByLabel(t('invoice.searchLines')).fill('toner');
  await page.getByText(t('invoice.noMatchingLines')).waitFor();
  await capture('lines-no-results');
});
