import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { joinTexts } from '@/lib/text';
import { describeReasons, isRejection } from '@/services/invoices/sdi-rejection';
import type { SdiHistoryEntry } from '@/services/sdi/sdi.repository';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from './Section';

function EntryIcon({ entry }: { entry: SdiHistoryEntry }) {
  if (isRejection(entry)) return <IconTile icon="close-circle" tone="danger" />;
  if (entry.type === 'delivered' || entry.type === 'accepted-by-recipient') {
    return <IconTile icon="checkmark-circle" tone="success" />;
  }
  return <IconTile icon="paper-plane-outline" />;
}

export function SdiHistorySection({ history }: { history: readonly SdiHistoryEntry[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openDocument = useOpenDocument();

  return (
    <Section title={t('invoice.sdi.title')}>
      {history.map((entry) => (
        <ListRow
          key={entry.documentId}
          leading={<EntryIcon entry={entry} />}
          title={t(`documentDetail.sdi.types.${entry.type}`)}
          subtitle={joinTexts([entry.date && formatDate(entry.date), describeReasons(entry)], '\n')}
          hasChevron
          onPress={() => openDocument({ id: entry.documentId, format: 'sdi-message' })}
        />
      ))}
    </Section>
  );
}
