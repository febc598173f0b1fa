import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, enGB, it, registerTranslation } from 'react-native-paper-dates';

import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { toIsoDate, toLocalDate, type IsoDate } from '@/lib/dates';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

// British English types the day first, as the rest of the app displays it.
const PICKER_LOCALES = { it: 'it', en: 'en-GB' };
registerTranslation(PICKER_LOCALES.it, it);
registerTranslation(PICKER_LOCALES.en, enGB);

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  onClear?: () => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        value={value && formatDate(value)}
        placeholder={t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          animationType="fade"
          startWeekOnMonday
          locale={PICKER_LOCALES[language]}
          label={fieldProps.label}
          saveLabel={t('common.done')}
          date={value ? toLocalDate(value) : undefined}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ date }) => {
            setIsOpen(false);
            if (date) onChange(toIsoDate(date));
          }}
        />
      )}
    </>
  );
}
