import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '@/hooks/documents/useDebouncedValue';
import { useDocumentList } from '@/hooks/documents/useDocumentList';
import { NEWEST_FIRST } from '@/services/search/search.types';

import { DocumentRow } from '../documents/DocumentRow';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListSkeleton } from '../ui/ListSkeleton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SEARCH_DELAY_MS = 150;

function DocumentOptions({ onSelect }: { onSelect: (documentId: number) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text, SEARCH_DELAY_MS);
  const list = useDocumentList({ text: searchText, filters: {}, sort: NEWEST_FIRST });

  return (
    <>
      <SearchField
        value={text}
        accessibilityLabel={t('calendar.form.searchDocuments')}
        placeholder={t('calendar.form.searchPlaceholder')}
        onChangeText={setText}
      />
      <QueryBoundary query={list} skeleton={<ListSkeleton rowCount={4} />}>
        {({ documents }) =>
          documents.length === 0 ? (
            <EmptyState
              title={t('calendar.form.noDocuments')}
              message={t('calendar.form.noDocumentsHint')}
            />
          ) : (
            <ListGroup>
              {documents.map((document) => (
                <DocumentRow
                  key={document.id}
                  document={document}
                  onPress={() => onSelect(document.id)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
      {list.hasNextPage && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t('calendar.form.moreDocuments')}
        </Text>
      )}
    </>
  );
}

interface DocumentPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (documentId: number) => void;
}

export function DocumentPickerSheet({ isOpen, onClose, onSelect }: DocumentPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('calendar.form.chooseDocument')}>
      <DocumentOptions
        onSelect={(documentId) => {
          onSelect(documentId);
          onClose();
        }}
      />
    </Sheet>
  );
}
