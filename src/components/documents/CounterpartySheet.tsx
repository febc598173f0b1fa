import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_COUNTERPARTY_OPTION_COUNT,
  useCounterpartyOptions,
} from '@/hooks/documents/useFilterOptions';

import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function CounterpartyOptions({ onSelect }: { onSelect: (contactId: number) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useCounterpartyOptions(text);
  return (
    <>
      <SearchField
        value={text}
        accessibilityLabel={t('documents.filters.counterpartySearch')}
        placeholder={t('documents.filters.counterpartyPlaceholder')}
        onChangeText={setText}
      />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {(options) =>
          options.length === 0 ? (
            <EmptyState
              title={t('documents.results.noMatchTitle')}
              message={t('documents.filters.noCounterparty')}
            />
          ) : (
            <ListGroup>
              {options.map(({ id, name, vatId }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={name} />}
                  title={name}
                  titleLineCount={2}
                  subtitle={vatId ?? undefined}
                  onPress={() => onSelect(id)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
      {query.data?.length === MAX_COUNTERPARTY_OPTION_COUNT && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t('documents.filters.moreCounterparties')}
        </Text>
      )}
    </>
  );
}

interface CounterpartySheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (contactId: number) => void;
}

export function CounterpartySheet({ isOpen, onClose, onSelect }: CounterpartySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('documents.filters.counterparty')}>
      <CounterpartyOptions
        onSelect={(contactId) => {
          onSelect(contactId);
          onClose();
        }}
      />
    </Sheet>
  );
}
