import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '@/hooks/pro/useProGate';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { MarkPaidUpToSheet } from './MarkPaidUpToSheet';

/** Fewer invoices are quick to mark one at a time. */
export const MIN_OVERDUE_COUNT = 5;

/** Renders nothing unless many of the documents are past due. */
export function MarkPaidUpToRow({ documentIds }: { documentIds: readonly number[] }) {
  const { t } = useTranslation();
  const { bulkService } = useServices();
  const { isPro, withPro } = useProGate();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: overdueCount = 0 } = useQuery({
    queryKey: ['overdue-count', documentIds, today],
    queryFn: () => bulkService.countOverdue(documentIds, today),
  });

  if (overdueCount < MIN_OVERDUE_COUNT && !isSheetOpen) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="checkmark-done-outline"
          title={t('bulk.paidUpTo.title')}
          subtitle={t('bulk.paidUpTo.overdueCount', {
            count: overdueCount,
          })}
          isProLocked={!isPro}
          hasChevron={isPro}
          onPress={() => withPro(() => setIsSheetOpen(true))}
        />
      </ListGroup>
      <MarkPaidUpToSheet
        documentIds={documentIds}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
