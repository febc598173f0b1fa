import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasFilters } from '@/services/search/filter-rules';
import type { DocumentCriteria } from '@/services/search/search.types';

import { IconButton } from '../ui/IconButton';
import { FilterSheet } from './FilterSheet';

export function FilterButton({ criteria }: { criteria: DocumentCriteria }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // As a key, this starts each opening from the filters in use.
  const [openCount, setOpenCount] = useState(0);

  return (
    <>
      <IconButton
        size="field"
        icon="options-outline"
        isActive={hasFilters(criteria.filters)}
        accessibilityLabel={t('documents.filters.title')}
        onPress={() => {
          setOpenCount(openCount + 1);
          setIsOpen(true);
        }}
      />
      {openCount > 0 && (
        <FilterSheet
          key={openCount}
          isOpen={isOpen}
          criteria={criteria}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
