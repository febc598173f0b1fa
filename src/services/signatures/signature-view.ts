import type { TFunction } from 'i18next';

import { isPresent, removeDuplicates } from '@/lib/arrays';
import type { Formatters } from '@/lib/format';
import { joinTexts } from '@/lib/text';
import type { SignatureReport, SignerReport, SignerStatus } from '@/parsers/cades/cades.types';
import { getStatusOfProblems, getWorstStatus } from '@/parsers/cades/signature-status';

import {
  buildProblemCheck,
  buildRevocationCheck,
  buildSignerChecks,
  formatDay,
  type CheckView,
} from './signature-checks';

export interface SignerView {
  /** "Signer" or "Countersigner". */
  heading: string;
  /** The signer's position and layer, or whose signature a countersigner confirms. */
  position: string;
  name: string;
  taxCode: string | null;
  status: SignerStatus;
  statusLabel: string;
  details: { label: string; value: string }[];
  /** Empty for an only signer, whose checks are those of the SignatureView. */
  checks: CheckView[];
}

export interface SignatureView {
  status: SignerStatus;
  statusLabel: string;
  /** One line that gives the reason for `status`. */
  summary: string;
  /** "Signed by …", or null when no certificate is readable. */
  signedBy: string | null;
  /** The checks of the file as a whole. The last one is the revocation note. */
  checks: CheckView[];
  /** Outermost layer first, each signer followed by its countersigners. */
  signers: SignerView[];
}

interface LayerContext {
  t: TFunction;
  formatters: Formatters;
  layer: SignatureReport;
}

function listWithCountersigners(signer: SignerReport): SignerReport[] {
  return [signer, ...signer.countersigners.flatMap(listWithCountersigners)];
}

function listDetails({ certificate, signingTime }: SignerReport, { t, formatters }: LayerContext) {
  const validityDays = certificate && [certificate.notBefore, certificate.notAfter];
  const details = [
    {
      label: t('signature.details.signingTime'),
      value: signingTime
        ? formatters.formatDateTime(signingTime)
        : t('signature.details.noSigningTime'),
    },
    { label: t('signature.details.organization'), value: certificate?.organization },
    { label: t('signature.details.issuer'), value: certificate?.issuerName },
    {
      label: t('signature.details.validity'),
      value: validityDays?.map((timestamp) => formatDay(timestamp, formatters)).join(' – '),
    },
  ];
  return details.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

function buildSignerViews(
  signer: SignerReport,
  role: 'signer' | 'countersigner',
  position: string,
  context: LayerContext,
): SignerView[] {
  const { t, formatters, layer } = context;
  const { certificate, status } = signer;
  const name = certificate?.commonName ? certificate.commonName : t('signature.unknownSigner');
  const view: SignerView = {
    heading: t(`signature.${role}`),
    position,
    name,
    taxCode: certificate?.taxCode ? t('signature.taxCode', { taxCode: certificate.taxCode }) : null,
    status,
    statusLabel: t(`common.signatureStatus.${status}`),
    details: listDetails(signer, context),
    checks: buildSignerChecks(signer, {
      t,
      formatters,
      trustedListIssuedAt: layer.trustedListIssuedAt,
      isCountersigner: role === 'countersigner',
    }),
  };
  const countersignerViews = signer.countersigners.flatMap((countersigner) =>
    buildSignerViews(
      countersigner,
      'countersigner',
      t('signature.countersigns', { name }),
      context,
    ),
  );
  return [view, ...countersignerViews];
}

function isXmlLayer(layer: SignatureReport): boolean {
  return layer.problems.includes('xades');
}

function getLayerName(layers: readonly SignatureReport[], layer: SignatureReport, t: TFunction) {
  if (layers.length === 1) return null;
  if (isXmlLayer(layer)) return t('signature.xmlLayer');
  const envelopes = layers.filter((other) => !isXmlLayer(other));
  const number = envelopes.indexOf(layer) + 1;
  return t('signature.envelopeLayer', { number, total: envelopes.length });
}

/** Formats a document's signature layers, of which there is at least one, for screen and PDF. */
export function buildSignatureView(
  layers: readonly SignatureReport[],
  t: TFunction,
  formatters: Formatters,
): SignatureView {
  const status = getWorstStatus(layers.map((layer) => layer.status));
  const decisiveProblem = layers
    .flatMap((layer) => layer.problems)
    .find((problem) => getStatusOfProblems([problem]) === status);
  const directSigners = layers.flatMap((layer) => layer.signers);
  const names = removeDuplicates(directSigners.map(({ certificate }) => certificate?.commonName));
  const nameList = joinTexts(names, ', ');

  const signers = layers.flatMap((layer) =>
    layer.signers.flatMap((signer) => {
      const number = directSigners.indexOf(signer) + 1;
      const position = [
        t('signature.position', { number, total: directSigners.length }),
        getLayerName(layers, layer, t),
      ];
      const context = { t, formatters, layer };
      return buildSignerViews(signer, 'signer', position.filter(isPresent).join(' · '), context);
    }),
  );
  const layerChecks = layers.flatMap((layer) => {
    const signerProblems = layer.signers
      .flatMap(listWithCountersigners)
      .flatMap((signer) => signer.problems);
    return layer.problems
      .filter((problem) => !signerProblems.includes(problem))
      .map((problem) => buildProblemCheck(problem, t, getLayerName(layers, layer, t) ?? ''));
  });
  const onlySigner = signers.length === 1 ? signers[0] : undefined;

  return {
    status,
    statusLabel: t(`common.signatureStatus.${status}`),
    summary: decisiveProblem
      ? t(`signature.problems.${decisiveProblem}.title`)
      : t('signature.unchanged'),
    signedBy: nameList ? t('signature.signedBy', { names: nameList }) : null,
    checks: [...layerChecks, ...(onlySigner?.checks ?? []), buildRevocationCheck(t)],
    signers: onlySigner ? [{ ...onlySigner, checks: [] }] : signers,
  };
}
