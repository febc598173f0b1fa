import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FilterSection } from './FilterSection';

interface CounterpartyFilterProps {
  /** Null while no counterparty is chosen. */
  name: string | null;
  onChoose: () => void;
  onClear: () => void;
}

export function CounterpartyFilter({ name, onChoose, onClear }: CounterpartyFilterProps) {
  const { t } = useTranslation();
  return (
    <FilterSection title={t('documents.filters.counterparty')}>
      <ChipRow isWrapping>
        {name === null ? (
          <Chip
            icon="person-outline"
            label={t('documents.filters.chooseCounterparty')}
            onPress={onChoose}
          />
        ) : (
          <Chip isSelected isRemovable label={name} onPress={onClear} />
        )}
      </ChipRow>
    </FilterSection>
  );
}
