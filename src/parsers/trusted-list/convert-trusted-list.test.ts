import { buildCertificate } from '../../../test/builders/certificate';
import {
  buildTrustedListXml,
  type ListedService,
} from '../../../test/builders/certificate-trusted-list';
import { buildTrustedAuthority, TEST_AUTHORITY } from '../../../test/support/stand-ins';
import { convertTrustedList } from './convert-trusted-list';

async function buildXml(...services: Partial<ListedService>[]) {
  const certificate = await buildCertificate({ subject: TEST_AUTHORITY, isAuthority: true });
  const defaults = { certificate, status: 'granted', since: '2010-01-01T00:00:00Z' };
  return buildTrustedListXml(services.map((service) => ({ ...defaults, ...service })));
}

describe('convertTrustedList', () => {
  it("keeps the list's dates and only its CA/QC services", async () => {
    expect(convertTrustedList(await buildXml({ type: 'TSA/QTST' }, {}))).toEqual({
      issuedAt: '2026-01-01T00:00:00.000Z',
      nextUpdateAt: '2026-07-01T00:00:00.000Z',
      authorities: [buildTrustedAuthority(TEST_AUTHORITY)],
    });
  });

  it('orders the status history newest first, in UTC', async () => {
    const xml = await buildXml({
      status: 'withdrawn',
      since: '2024-01-01T00:00:00Z',
      history: [
        { status: 'accredited', since: '2012-01-01T00:00:00Z' },
        { status: 'granted', since: '2016-07-01T00:00:00+02:00' },
      ],
    });

    expect(convertTrustedList(xml).authorities[0]?.statusHistory).toEqual([
      { status: 'withdrawn', since: '2024-01-01T00:00:00.000Z' },
      { status: 'granted', since: '2016-06-30T22:00:00.000Z' },
      { status: 'accredited', since: '2012-01-01T00:00:00.000Z' },
    ]);
  });

  it('does not count a period under another service type as granted', async () => {
    const xml = await buildXml({
      history: [{ type: 'CA/PKC', status: 'granted', since: '2005-01-01T00:00:00Z' }],
    });

    expect(convertTrustedList(xml).authorities[0]?.statusHistory[1]?.status).toBe(
      'other-service-type',
    );
  });

  it.each<[Partial<ListedService>, RegExp]>([
    [{ type: 'TSA' }, /no CA\/QC service/],
    [{ since: 'yesterday' }, /StatusStartingTime/],
    [{ certificate: Uint8Array.of(1, 2, 3) }, /unreadable certificate for the service "Esempio"/],
  ])('rejects a list whose only service has %j', async (service, message) => {
    const xml = await buildXml(service);

    expect(() => convertTrustedList(xml)).toThrow(message);
  });

  it('rejects another XML document', () => {
    expect(() => convertTrustedList('<html><body>Down</body></html>')).toThrow(/root html/);
  });

  it('rejects a truncated list', async () => {
    const xml = await buildXml({}, {});

    expect(() => convertTrustedList(xml.slice(0, -200))).toThrow(
      expect.objectContaining({ code: 'xml-truncated' }),
    );
  });
});
