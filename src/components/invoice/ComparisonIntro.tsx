import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { toIsoDate } from '@/lib/dates';
import type { StoredDocument } from '@/services/documents/document.types';
import type { DifferenceRow } from '@/services/invoices/comparison-view';
import type { InvoiceVersions } from '@/services/invoices/invoice-copy.service';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';

function VersionColumn({ label, document }: { label: string; document: StoredDocument }) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(toIsoDate(new Date(document.importedAt)));
  const { isNarrow } = useTextLayout();
  const { signatureStatus } = document;

  return (
    <View accessible className={`gap-1 ${isNarrow ? '' : 'flex-1'}`}>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text variant="captionStrong">{document.fileName}</Text>
      <Text variant="caption" tone="secondary">
        {t('invoice.comparison.importedOn', { date })}
      </Text>
      <Text variant="caption" tone={signatureStatus === 'invalid' ? 'danger' : 'secondary'}>
        {signatureStatus === 'none'
          ? t('common.signatureStatus.none')
          : t(`signature.badge.${signatureStatus}`)}
      </Text>
    </View>
  );
}

interface ComparisonIntroProps {
  versions: InvoiceVersions;
  rows: readonly DifferenceRow[];
}

export function ComparisonIntro({ versions, rows }: ComparisonIntroProps) {
  const { t } = useTranslation();
  const { isNarrow } = useTextLayout();

  return (
    <View className="gap-3 pb-3">
      <View className="gap-1 px-1">
        <Text variant="subheading">{versions.currentDocument.title}</Text>
        <Text tone="secondary">{t('invoice.comparison.explanation')}</Text>
      </View>
      {versions.currentDocument.direction === 'received' && rows.some(({ isIban }) => isIban) && (
        <Banner
          tone="warning"
          title={t('invoice.comparison.ibanTitle')}
          message={t('invoice.comparison.ibanMessage')}
        />
      )}
      <Card className={isNarrow ? 'gap-4' : 'flex-row gap-[26px]'}>
        <VersionColumn
          label={t('invoice.comparison.current')}
          document={versions.currentDocument}
        />
        <VersionColumn label={t('invoice.comparison.copy')} document={versions.copyDocument} />
      </Card>
      {rows.length > 0 ? (
        <SectionHeader title={t('invoice.comparison.differenceCount', { count: rows.length })} />
      ) : (
        <Banner tone="neutral" message={t('invoice.comparison.formattingOnly')} />
      )}
    </View>
  );
}
