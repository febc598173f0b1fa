import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DeadlineFormControl } from '@/hooks/calendar/useDeadlineForm';
import { useFormatters } from '@/hooks/useFormatters';

import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';

export function AmountFields({ control }: { control: DeadlineFormControl }) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { field } = useController({ control, name: 'isReceivable' });

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('calendar.form.amount')}
        placeholder={formatAmountInput(0)}
        keyboardType="decimal-pad"
      />
      <SegmentedControl
        accessibilityLabel={t('calendar.form.direction')}
        options={[
          { value: false, label: t('calendar.toPay') },
          { value: true, label: t('calendar.toCollect') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
