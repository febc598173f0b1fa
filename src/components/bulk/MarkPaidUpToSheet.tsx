import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoableChange } from '@/hooks/bulk/useUndoableChange';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { addCalendarDays } from '@/lib/dates';

import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';

interface MarkPaidUpToSheetProps {
  documentIds: readonly number[];
  isOpen: boolean;
  onClose: () => void;
}

export function MarkPaidUpToSheet({ documentIds, isOpen, onClose }: MarkPaidUpToSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { bulkService } = useServices();
  const yesterday = addCalendarDays(useToday(), -1);
  const [date, setDate] = useState(yesterday);
  const { runChange, isPending, progress } = useUndoableChange(onClose);
  const { data: dueCount } = useQuery({
    queryKey: ['due-count', documentIds, date],
    queryFn: () => bulkService.countDueBy(documentIds, date),
    placeholderData: keepPreviousData,
  });

  const markPaid = () =>
    runChange({
      apply: (onProgress) => bulkService.markPaidUpTo(documentIds, date, onProgress),
      describeResult: (counts) => t('bulk.paidUpTo.result', { ...counts, date: formatDate(date) }),
    });

  const submitLabel = dueCount
    ? t('bulk.paidUpTo.submit', { count: dueCount })
    : t('bulk.mark.paid');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('bulk.paidUpTo.title')}>
      <DateField
        label={t('bulk.paidUpTo.date')}
        helper={t('bulk.paidUpTo.explanation')}
        error={dueCount === 0 ? t('bulk.paidUpTo.nothingDue') : undefined}
        value={date}
        onChange={setDate}
      />
      {isPending && <ProgressBar progress={progress} accessibilityLabel={t('bulk.saving')} />}
      <Button
        label={submitLabel}
        isDisabled={dueCount === 0}
        isLoading={isPending}
        onPress={markPaid}
      />
    </Sheet>
  );
}
