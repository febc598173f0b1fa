import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import {
  cleanTagName,
  findTagByName,
  MAX_TAG_NAME_LENGTH,
  suggestTags,
} from '@/services/tags/tag-rules';
import type { Tag } from '@/services/tags/tag.types';

import { IconButton } from '../ui/IconButton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TextField } from '../ui/TextField';
import { TagChips } from './TagChips';

export interface TagPickerProps {
  documentIds: readonly number[];
  isSaving: boolean;
  onAdd: (name: string) => void;
  onRemove: (tag: Tag) => void;
}

/** The content of the tag sheet: a name to type, the suggestions and the tags already applied. */
export function TagPicker({ documentIds, isSaving, onAdd, onRemove }: TagPickerProps) {
  const { t } = useTranslation();
  const { tagService } = useServices();
  const [text, setText] = useState('');
  const query = useQuery({
    queryKey: ['tag-usages', documentIds],
    queryFn: () => tagService.listTagUsages(documentIds),
    gcTime: 0,
  });

  const name = findTagByName(query.data ?? [], text)?.name ?? cleanTagName(text);
  const submitName = () => {
    if (name !== '') onAdd(name);
  };

  return (
    <>
      <View className="flex-row items-end gap-2">
        <TextField
          isFlexible
          label={t('tags.name')}
          placeholder={t('tags.nameExample')}
          value={text}
          maxLength={MAX_TAG_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={submitName}
        />
        <IconButton
          isActive
          icon="add"
          size="field"
          accessibilityLabel={t('tags.submit')}
          isDisabled={name === '' || isSaving}
          onPress={submitName}
        />
      </View>
      <QueryBoundary query={query} skeleton={null}>
        {(usages) => (
          <>
            <TagChips
              title={t('tags.suggested')}
              tags={suggestTags(usages, text, documentIds.length)}
              onPress={(tag) => onAdd(tag.name)}
            />
            <TagChips
              isRemovable
              title={t('tags.applied')}
              tags={usages.filter(({ selectedCount }) => selectedCount > 0)}
              onPress={onRemove}
            />
          </>
        )}
      </QueryBoundary>
    </>
  );
}
