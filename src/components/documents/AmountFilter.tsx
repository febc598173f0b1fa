import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FilterForm } from '@/hooks/documents/useFilterForm';
import { useTextLayout } from '@/components/ui/useTextLayout';

import { SectionHeader } from '../ui/SectionHeader';
import { TextField } from '../ui/TextField';

function AmountField({ form, name }: { form: FilterForm; name: 'minAmount' | 'maxAmount' }) {
  const { t } = useTranslation();
  const { isLargeText } = useTextLayout();
  const { field } = useController({ control: form.control, name });
  return (
    <TextField
      isFlexible={!isLargeText}
      keyboardType="decimal-pad"
      label={t(`documents.filters.${name}`)}
      placeholder={t('documents.filters.noLimit')}
      value={field.value}
      error={form.getError(name)}
      onChangeText={field.onChange}
    />
  );
}

export function AmountFilter({ form }: { form: FilterForm }) {
  const { t } = useTranslation();
  const { isLargeText } = useTextLayout();
  return (
    <>
      <SectionHeader title={t('documents.filters.amount')} />
      <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
        <AmountField form={form} name="minAmount" />
        <AmountField form={form} name="maxAmount" />
      </View>
    </>
  );
}
