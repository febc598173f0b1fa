import { useTranslation } from 'react-i18next';

import { useTags } from '@/hooks/tags/useTags';

import { FilterSection } from '../documents/FilterSection';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Text } from '../ui/Text';
import { LockedTagsRow } from './LockedTagsRow';

interface TagFilterProps {
  tagIds: readonly number[] | undefined;
  onChange: (tagIds: number[]) => void;
  isPro: boolean;
  onLockedPress: () => void;
}

export function TagFilter({ tagIds = [], onChange, isPro, onLockedPress }: TagFilterProps) {
  const { t } = useTranslation();
  const query = useTags();

  if (!isPro) return <LockedTagsRow onPress={onLockedPress} />;

  const toggleTag = (tagId: number) =>
    onChange(tagIds.includes(tagId) ? tagIds.filter((id) => id !== tagId) : [...tagIds, tagId]);

  return (
    <FilterSection title={t('tags.title')}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(tags) =>
          tags.length === 0 ? (
            <Text variant="caption" tone="secondary" className="px-1">
              {t('tags.empty.message')}
            </Text>
          ) : (
            <ChipRow isWrapping>
              {tags.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={tagIds.includes(id)}
                  onPress={() => toggleTag(id)}
                />
              ))}
            </ChipRow>
          )
        }
      </QueryBoundary>
    </FilterSection>
  );
}
