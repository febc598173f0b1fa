import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContactFormState } from '@/hooks/contacts/useContactForm';

import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Asks which number and which address to use when the picked contact has several. */
export function DeviceValueSheet({ form }: { form: ContactFormState }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={form.openChoices.length > 0}
      title={t('contacts.device.choose')}
      footer={<Button label={t('common.done')} onPress={form.closeChoices} />}
      onClose={form.closeChoices}
    >
      {form.openChoices.map(({ field: name, values }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field }) => (
            <ListGroup>
              {values.map((value) => (
                <ListRow
                  key={value}
                  role="radio"
                  aria-checked={value === field.value}
                  title={value}
                  trailing={<CheckMark isChecked={value === field.value} />}
                  onPress={() => field.onChange(value)}
                />
              ))}
            </ListGroup>
          )}
        />
      ))}
    </Sheet>
  );
}
