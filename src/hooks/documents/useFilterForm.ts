import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DocumentFilters } from '@/services/search/search.types';

import { useFormatters } from '../useFormatters';
import { createFilterSchema, toFilterFormValues, type FilterFormValues } from './filter-form';

export type FilterForm = ReturnType<typeof useFilterForm>;

/** The draft of the filter sheet. It is parsed on every change, because its result count is live. */
export function useFilterForm(initialFilters: DocumentFilters) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const schema = useMemo(() => createFilterSchema(t), [t]);
  const { control, getValues, setValue, reset } = useForm<FilterFormValues>({
    defaultValues: toFilterFormValues(initialFilters, formatters),
  });
  const [choices, minAmount, maxAmount] = useWatch({
    control,
    name: ['choices', 'minAmount', 'maxAmount'],
  });
  const { data: filters, error } = schema.safeParse({ choices, minAmount, maxAmount });

  return {
    control,
    choices,
    /** Undefined while a range is reversed or unreadable. */
    filters,
    getError: (name: keyof FilterFormValues) =>
      error?.issues.find(({ path }) => path[0] === name)?.message,
    changeChoices: (changes: DocumentFilters) =>
      setValue('choices', { ...getValues('choices'), ...changes }),
    clearFilters: () => reset(toFilterFormValues({}, formatters)),
  };
}
