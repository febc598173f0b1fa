import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDocumentYears } from '@/hooks/documents/useFilterOptions';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/lib/dates';
import {
  getRelativeRange,
  getYearRange,
  isSameRange,
  RELATIVE_PERIODS,
} from '@/services/search/filter-rules';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { DateField } from '../ui/DateField';
import { useTextLayout } from '../ui/useTextLayout';
import { FilterSection } from './FilterSection';

interface DateFilterProps {
  range: Partial<DateRange> | undefined;
  error: string | undefined;
  onChange: (range: Partial<DateRange> | undefined) => void;
}

export function DateFilter({ range, error, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { isNarrow } = useTextLayout();
  const { data: years = [] } = useDocumentYears();
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const presets = [
    ...RELATIVE_PERIODS.map((period) => ({
      label: t(`documents.filters.periods.${period}`),
      range: getRelativeRange(period, today),
    })),
    ...years.map((year) => ({ label: year, range: getYearRange(year) })),
  ];
  const selectedPreset = presets.find((preset) => isSameRange(range, preset.range));
  const isCustom = isCustomChosen || (range !== undefined && !selectedPreset);

  function changeBound(bound: keyof DateRange, date: string | undefined) {
    const nextRange = { ...range, [bound]: date };
    onChange((nextRange.from ?? nextRange.to) ? nextRange : undefined);
  }

  return (
    <FilterSection title={t('documents.filters.date')}>
      <ChipRow isWrapping>
        {presets.map((preset) => {
          const isSelected = !isCustom && preset === selectedPreset;
          return (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={isSelected}
              onPress={() => {
                setIsCustomChosen(false);
                onChange(isSelected ? undefined : preset.range);
              }}
            />
          );
        })}
        <Chip
          label={t('documents.filters.customDates')}
          isSelected={isCustom}
          onPress={() => {
            setIsCustomChosen(!isCustom);
            if (isCustom) onChange(undefined);
          }}
        />
      </ChipRow>
      {isCustom && (
        <View className={isNarrow ? 'gap-2' : 'flex-row gap-2'}>
          {(['from', 'to'] as const).map((bound) => (
            <DateField
              key={bound}
              isFlexible={!isNarrow}
              label={t(`documents.filters.${bound}Date`)}
              value={range?.[bound] ?? null}
              error={bound === 'to' ? error : undefined}
              onChange={(date) => changeBound(bound, date)}
              onClear={() => changeBound(bound, undefined)}
            />
          ))}
        </View>
      )}
    </FilterSection>
  );
}
