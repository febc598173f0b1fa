import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { buildDifferenceRows } from '@/services/invoices/comparison-view';

import { useFormatters } from '../useFormatters';
import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';

/** `onChosen` runs once either choice has been saved. */
export function useInvoiceComparison(copyId: number, onChosen: () => void) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { invoiceCopyService } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  const query = useQuery({
    queryKey: ['invoice-versions', copyId],
    queryFn: () => invoiceCopyService.getVersions(copyId),
    // After an adoption the cached sides are the wrong way round.
    gcTime: 0,
  });
  const versions = query.data;
  const rows = useMemo(() => {
    if (!versions) return [];
    const { currentBody, copyBody } = versions;
    return buildDifferenceRows(currentBody.invoice, copyBody.invoice, t, formatters);
  }, [versions, t, formatters]);

  const retention = useSaveMutation(() => invoiceCopyService.keepCurrentVersion(copyId), onChosen);
  const adoption = useSaveMutation(
    () => invoiceCopyService.adoptCopy(copyId),
    () => {
      showToast(t('invoice.comparison.adopted'));
      onChosen();
    },
  );

  async function adoptAfterConfirmation() {
    const isConfirmed = await confirm({
      title: t('invoice.comparison.confirmTitle'),
      message: t('invoice.comparison.confirmMessage'),
      confirmLabel: t('invoice.comparison.adopt'),
    });
    if (isConfirmed) adoption.mutate();
  }

  return {
    query,
    rows,
    isAdopting: adoption.isPending,
    adoptCopy: () => void adoptAfterConfirmation(),
    keepCurrentVersion: () => retention.mutate(),
  };
}
