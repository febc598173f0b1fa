import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import type { DocumentDetail } from '@/hooks/document-detail/useDocumentDetail';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDay } from '@/services/signatures/signature-checks';

interface DetailSummaryProps {
  detail: DocumentDetail;
  /** The subject of an email, the type of an SdI message, else the file name. */
  heading: string;
}

export function DetailSummary({ detail, heading }: DetailSummaryProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { document, contents } = detail;
  const figures = [
    {
      label: t('documentDetail.file.importedAt'),
      value: formatDay(document.importedAt, formatters),
    },
    { label: t('documentDetail.file.size'), value: formatters.formatFileSize(document.fileSize) },
  ];
  if (document.format === 'zip') {
    const value = formatters.formatInteger(contents.totalCount);
    figures.push({ label: t('documentDetail.file.count'), value });
  }

  return (
    <SummaryCard figures={figures}>
      <Text variant="heading" selectable>
        {heading}
      </Text>
    </SummaryCard>
  );
}
