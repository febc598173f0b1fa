import { useTranslation } from 'react-i18next';

import type { Tag } from '@/services/tags/tag.types';

import { useUndoableChange } from '../bulk/useUndoableChange';
import { useServices } from '../useServices';

export function useTagChanges(documentIds: readonly number[], onSuccess?: () => void) {
  const { t } = useTranslation();
  const { tagService } = useServices();
  const { runChange, isPending } = useUndoableChange(onSuccess);

  return {
    isPending,

    addTag: (name: string) =>
      runChange({
        apply: () => tagService.addTag(documentIds, name),
        describeResult: (counts) => t('tags.added', { name, ...counts }),
      }),

    removeTag: ({ id, name }: Tag) =>
      runChange({
        apply: () => tagService.removeTag(documentIds, id),
        describeResult: (counts) => t('tags.removed', { name, ...counts }),
      }),
  };
}
