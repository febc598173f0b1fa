import { useTranslation } from 'react-i18next';

import { useDocumentList } from '@/hooks/documents/useDocumentList';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ContactSummary } from '@/services/contacts/contact.types';
import { NEWEST_FIRST } from '@/services/search/search.types';

import { DocumentRow } from '../documents/DocumentRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SectionHeader } from '../ui/SectionHeader';
import { countDocuments } from './contact-view';

const VISIBLE_DOCUMENT_COUNT = 5;

export function ContactDocuments({ contact }: { contact: ContactSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openDocument = useOpenDocument();
  const filters = { counterpartyId: contact.id };
  const list = useDocumentList({ text: '', filters, sort: NEWEST_FIRST });
  const documentCount = countDocuments(contact.balances);
  const title = t('common.tabs.documents');

  return (
    <>
      <SectionHeader title={title} />
      <QueryBoundary query={list} skeleton={<ListSkeleton rowCount={3} />}>
        {({ documents }) => (
          <ListGroup>
            {documents.slice(0, VISIBLE_DOCUMENT_COUNT).map((document) => (
              <DocumentRow
                key={document.id}
                isCounterpartyHidden
                document={document}
                onPress={() => openDocument(document)}
              />
            ))}
            {documentCount === 0 && (
              <ListRow
                icon="file-tray-outline"
                title={t('contacts.noDocuments')}
                subtitle={t('contacts.detail.noDocumentsHint')}
              />
            )}
            {documentCount > VISIBLE_DOCUMENT_COUNT && (
              <ListRow
                title={t('contacts.detail.showAll', { count: documentCount })}
                hasChevron
                onPress={() =>
                  navigation.push('DocumentResults', {
                    title: contact.name,
                    overline: title,
                    filters,
                  })
                }
              />
            )}
          </ListGroup>
        )}
      </QueryBoundary>
    </>
  );
}
