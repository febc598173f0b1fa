import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import type { DocumentQuery } from '@/services/search/search.types';
import { clearSelection, selectDocuments, useSelectionStore } from '@/store/selection.store';

import { Button } from '../ui/Button';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useToast } from '../ui/useToast';

export function SelectionHeader({ query }: { query: DocumentQuery }) {
  const { t } = useTranslation();
  const { searchService } = useServices();
  const showToast = useToast();
  const selectedCount = useSelectionStore((state) => state.selectedIds.size);
  const { mutate: listResultIds, isPending } = useMutation({
    mutationFn: () => searchService.listDocumentIds(query),
    onError: () => showToast(t('common.loadFailed.title')),
  });

  // A callback of the call itself does not run once the selection has ended and unmounted this.
  const selectAllResults = () => listResultIds(undefined, { onSuccess: selectDocuments });

  return (
    <ScreenHeader
      title={t('bulk.selectedCount', {
        count: selectedCount,
      })}
      onClose={clearSelection}
      action={
        <Button
          isCompact
          variant="secondary"
          label={t('bulk.selectAll')}
          accessibilityLabel={t('bulk.selectAllResults')}
          isLoading={isPending}
          onPress={selectAllResults}
        />
      }
    />
  );
}
