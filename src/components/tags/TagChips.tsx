import type { Tag } from '@/services/tags/tag.types';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SectionHeader } from '../ui/SectionHeader';

interface TagChipsProps {
  title: string;
  tags: readonly Tag[];
  isRemovable?: boolean;
  onPress: (tag: Tag) => void;
}

export function TagChips({ title, tags, isRemovable, onPress }: TagChipsProps) {
  if (tags.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ChipRow isWrapping>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            icon={isRemovable ? undefined : 'add'}
            isSelected={isRemovable}
            isRemovable={isRemovable}
            onPress={() => onPress(tag)}
          />
        ))}
      </ChipRow>
    </>
  );
}
