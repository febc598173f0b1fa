import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { ImportFilter } from '@/hooks/import/import-rows';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportSummary } from '@/store/import-progress';

const CATEGORY_FILTERS = ['problem', 'warning', 'duplicate', 'stopped'] as const;

interface ImportFilterChipsProps {
  summary: ImportSummary;
  filter: ImportFilter;
  onChange: (filter: ImportFilter) => void;
}

/** Offers only the filters that would match some of the files. */
export function ImportFilterChips({ summary, filter, onChange }: ImportFilterChipsProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { counts, totalCount } = summary;
  const categories = CATEGORY_FILTERS.filter((category) => counts[category] > 0);
  if (totalCount <= 1 || categories.length === 0) return null;

  return (
    <ChipRow>
      <Chip
        label={t('import.filters.all')}
        isSelected={filter === 'all'}
        onPress={() => onChange('all')}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          label={t(`import.filters.${category}`, { total: formatInteger(counts[category]) })}
          isSelected={filter === category}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
