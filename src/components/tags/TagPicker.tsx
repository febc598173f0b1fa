import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import {
  cleanTagName,
  findTagByName,
  MAX_TAG_NAME_LENGTH,
  suggestTags,
} from '@/services/tags/tag-rules';
import type { Tag } from '@/services/tags/tag.types';

import { Button } from '../ui/Button';
import { ListSkeleton } from '../ui/ListSkeleton';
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
  const [error, setError] = useState<string>();
  const query = useQuery({
    queryKey: ['tag-usages', documentIds],
    queryFn: () => tagService.listTagUsages(documentIds),
    gcTime: 0,
  });

  const submitName = () => {
    const name = findTagByName(query.data ?? [], text)?.name ?? cleanTagName(text);
    if (name === '') setError(t('tags.problems.empty'));
    else onAdd(name);
  };

  return (
    <>
      <TextField
        label={t('tags.name')}
        placeholder={t('tags.nameExample')}
        value={text}
        error={error}
        maxLength={MAX_TAG_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(usages) => (
          <>
            <TagChips
              title={t('tags.suggested')}
              tags={suggestTags(usages, text, documentIds.length)}
              onPress={({ name }) => onAdd(name)}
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
      <Button label={t('tags.submit')} isLoading={isSaving} onPress={submitName} />
    </>
  );
}
