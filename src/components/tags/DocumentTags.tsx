import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '@/hooks/pro/useProGate';
import { useTagChanges } from '@/hooks/tags/useTagChanges';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { LockedTagsRow } from './LockedTagsRow';
import { TagPicker } from './TagPicker';

/** The tag section of a document's detail. After PRO lapses it still names the tags. */
export function DocumentTags({ documentId }: { documentId: number }) {
  const { t } = useTranslation();
  const { tagService } = useServices();
  const { isPro, withPro, openPro } = useProGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => withPro(() => setIsSheetOpen(true));
  const closeSheet = () => setIsSheetOpen(false);
  const { addTag, removeTag, isPending } = useTagChanges([documentId], closeSheet);
  const query = useQuery({
    queryKey: ['document-tags', documentId],
    queryFn: () => tagService.listDocumentTags(documentId),
  });
  const tags = query.data ?? [];

  if (query.isError) {
    const retryAction = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
    return <Banner tone="danger" message={t('tags.loadFailed')} action={retryAction} />;
  }
  if (!isPro) return <LockedTagsRow names={tags.map(({ name }) => name)} onPress={openSheet} />;

  return (
    <>
      <SectionHeader
        title={t('tags.title')}
        action={{ label: t('tags.showAll'), onPress: () => openPro('Tags') }}
      />
      <ChipRow isWrapping>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            isSelected
            isRemovable
            label={tag.name}
            onPress={() => removeTag(tag)}
          />
        ))}
        <Chip icon="add" label={t('tags.add')} onPress={openSheet} />
      </ChipRow>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t('tags.add')}>
        <TagPicker
          documentIds={[documentId]}
          isSaving={isPending}
          onAdd={addTag}
          onRemove={removeTag}
        />
      </Sheet>
    </>
  );
}
