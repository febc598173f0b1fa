import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FilterForm } from '@/hooks/documents/useFilterForm';

import { LeadingIcon } from '../ui/LeadingIcon';
import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';
import { AmountBoundInput } from './AmountBoundInput';
import { FilterSection } from './FilterSection';

function AmountField({ form, name }: { form: FilterForm; name: 'minAmount' | 'maxAmount' }) {
  const { t } = useTranslation();
  const { isLargeText } = useTextLayout();
  const { field } = useController({ control: form.control, name });
  return (
    <View className={isLargeText ? 'w-full' : 'flex-1'}>
      <AmountBoundInput
        prefix={t(`documents.filters.amountPrefixes.${name}`)}
        accessibilityLabel={t(`documents.filters.${name}`)}
        value={field.value}
        error={form.getError(name)}
        onChangeText={field.onChange}
      />
    </View>
  );
}

export function AmountFilter({ form }: { form: FilterForm }) {
  const { t } = useTranslation();
  const error = form.getError('minAmount') ?? form.getError('maxAmount');
  return (
    <FilterSection title={t('documents.filters.amount')}>
      <View className="flex-row flex-wrap gap-2">
        <AmountField form={form} name="minAmount" />
        <AmountField form={form} name="maxAmount" />
      </View>
      {!!error && (
        <View role="alert" aria-live="polite" className="flex-row gap-1 px-1">
          <LeadingIcon name="alert-circle" size={16} tone="danger" />
          <Text variant="caption" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      )}
    </FilterSection>
  );
}
