import { useTranslation } from 'react-i18next';

import type { useContact } from '@/hooks/contacts/useContact';

import { DetailSkeleton } from '../ui/DetailSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface ContactPlaceholderProps {
  query: ReturnType<typeof useContact>;
  onBack: () => void;
}

/** The screen for a contact that is loading, has failed to load or no longer exists. */
export function ContactPlaceholder({ query, onBack }: ContactPlaceholderProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState
            icon="person-outline"
            title={t('contacts.notFound')}
            action={{ label: t('common.back'), onPress: onBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
