import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import type { Formatters } from '@/lib/format';
import type { DeletionCounts } from '@/services/documents/deletion.repository';

import { useFormatters } from './useFormatters';
import { useSaveMutation } from './useSaveMutation';
import { useServices } from './useServices';

function describeDeletion(
  requestedCount: number,
  { dependentCount, copyCount, deadlineCount, invoiceCount }: DeletionCounts,
  t: TFunction,
  { formatInteger }: Formatters,
): string {
  const itemCounts = [
    ['dependents', dependentCount],
    ['copies', copyCount],
    ['deadlines', deadlineCount],
  ] as const;
  const items = itemCounts
    .filter(([, count]) => count > 0)
    .map(([key, count]) =>
      t(`documentDetail.deletion.${key}`, { count, total: formatInteger(count) }),
    );
  const effects = [
    items.length > 0 && t('documentDetail.deletion.alsoDeleted', { items: items.join(', ') }),
    invoiceCount > 0 && t('documentDetail.deletion.contactsKept'),
  ];
  const consequence = t('documentDetail.deletion.consequence', {
    count: requestedCount + dependentCount,
  });
  return [effects.filter(Boolean).join(' '), consequence].filter(Boolean).join('\n\n');
}

/**
 * Returns a function that names what goes with the documents, and deletes them if confirmed.
 * `performDeletion` replaces the plain deletion, for the bulk action with its PRO gate.
 */
export function useDeleteDocuments(
  onDeleted: () => void,
  performDeletion?: (documentIds: readonly number[]) => Promise<unknown>,
): (documentIds: readonly number[]) => void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { documentService } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  const { mutate } = useSaveMutation(async (documentIds: readonly number[]) => {
    const count = documentIds.length;
    const total = formatters.formatInteger(count);
    const deletionCounts = await documentService.previewDeletion(documentIds);
    const isConfirmed = await confirm({
      title: t('documentDetail.deletion.title', { count, total }),
      message: describeDeletion(count, deletionCounts, t, formatters),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await (performDeletion ?? documentService.deleteDocuments)(documentIds);
    showToast(t('documentDetail.deletion.done', { count, total }));
    onDeleted();
  });
  return mutate;
}
