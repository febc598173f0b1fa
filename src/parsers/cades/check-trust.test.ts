import { buildCertificate, type CertificateOptions } from '../../../test/builders/certificate';
import {
  buildTrustedAuthority,
  TEST_AUTHORITY,
  TEST_KEYS,
  TEST_TRUSTED_LIST,
  UNLISTED_AUTHORITY,
} from '../../../test/support/stand-ins';
import { signAndOpen } from '../../../test/support/envelopes';
import type { TrustedAuthority } from '../trusted-list/trusted-list.types';

const INTERMEDIATE = UNLISTED_AUTHORITY;
const UPPER_INTERMEDIATE = { name: 'Esempio Policy CA', key: TEST_KEYS['P-384'] };

const listAuthorities = (...authorities: TrustedAuthority[]) => ({
  trustedList: { ...TEST_TRUSTED_LIST, authorities },
});

const buildAuthorityCertificate = (options: CertificateOptions) =>
  buildCertificate({ subject: INTERMEDIATE, isAuthority: true, ...options });

async function getChainProblems(chain: CertificateOptions[], options = {}) {
  const extraCertificates = await Promise.all(chain.map(buildAuthorityCertificate));
  const { report } = await signAndOpen({ issuer: INTERMEDIATE, extraCertificates }, options);
  return report.problems;
}

describe('the chain to the trusted list', () => {
  it('passes through embedded intermediates in any order', async () => {
    const chain = [{ subject: UPPER_INTERMEDIATE }, { issuer: UPPER_INTERMEDIATE }];

    expect(await getChainProblems(chain)).toEqual([]);
  });

  it.each<[string, CertificateOptions[]]>([
    ['is not a CA', [{ isAuthority: false, hasKeyCertSign: true }]],
    ['lacks keyCertSign', [{ hasKeyCertSign: false }]],
    ['had expired', [{ notAfter: new Date('2020-01-01') }]],
    ['is self-signed', [{ issuer: INTERMEDIATE }]],
    ['has another key', [{ subject: { ...INTERMEDIATE, key: TEST_KEYS.rsa } }]],
    [
      'exceeds its path length',
      [{ issuer: UPPER_INTERMEDIATE }, { subject: UPPER_INTERMEDIATE, maxPathLength: 0 }],
    ],
    [
      'is part of a cycle',
      [{ issuer: UPPER_INTERMEDIATE }, { subject: UPPER_INTERMEDIATE, issuer: INTERMEDIATE }],
    ],
  ])('stops at an intermediate that %s', async (_, chain) => {
    expect(await getChainProblems(chain)).toEqual(['issuer-not-trusted']);
  });

  it('stops at a withdrawn intermediate whose parent is granted', async () => {
    const withdrawn = buildTrustedAuthority(INTERMEDIATE, [
      { since: '2020-01-01T00:00:00.000Z', status: 'withdrawn' },
    ]);

    const problems = await getChainProblems(
      [{}],
      listAuthorities(withdrawn, buildTrustedAuthority(TEST_AUTHORITY)),
    );

    expect(problems).toEqual(['issuer-not-active']);
  });

  it("does not accept an embedded root with a listed CA's name", async () => {
    const issuer = { ...TEST_AUTHORITY, key: TEST_KEYS.unlistedAuthority };
    const extraCertificates = [await buildAuthorityCertificate({ subject: issuer, issuer })];

    const { report } = await signAndOpen({ issuer, extraCertificates });

    expect(report.problems).toEqual(['issuer-not-trusted']);
  });

  it('tries each key that the list holds for one name', async () => {
    const renewed = buildTrustedAuthority({ ...TEST_AUTHORITY, key: TEST_KEYS['P-256'] });

    const { report } = await signAndOpen(
      {},
      listAuthorities(renewed, buildTrustedAuthority(TEST_AUTHORITY)),
    );

    expect(report.status).toBe('valid');
  });

  it('matches a listed name that differs in case and spacing', async () => {
    const authority = buildTrustedAuthority({ ...TEST_AUTHORITY, name: 'ESEMPIO  qualified ca ' });

    expect((await signAndOpen({}, listAuthorities(authority))).report.status).toBe('valid');
  });

  it('is judged anew under another list', async () => {
    await signAndOpen({});

    expect((await signAndOpen({}, listAuthorities())).report.problems).toEqual([
      'issuer-not-trusted',
    ]);
  });

  it.each([
    ['2011-06-01', ['issuer-not-active']],
    ['2013-06-01', []],
    ['2015-06-01', []],
    ['2017-06-01', []],
    ['2024-01-01', ['issuer-not-active']],
  ])('uses the service status in force on %s', async (date, problems) => {
    const authority = buildTrustedAuthority(TEST_AUTHORITY, [
      { since: '2024-01-01T00:00:00.000Z', status: 'withdrawn' },
      { since: '2016-07-01T00:00:00.000Z', status: 'granted' },
      { since: '2014-01-01T00:00:00.000Z', status: 'accredited' },
      { since: '2012-01-01T00:00:00.000Z', status: 'undersupervision' },
    ]);

    const { report } = await signAndOpen(
      { signingTime: new Date(date) },
      listAuthorities(authority),
    );

    expect(report.problems).toEqual(problems);
  });
});
