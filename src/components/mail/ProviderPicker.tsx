import { useTranslation } from 'react-i18next';

import { PEC_PROVIDERS, type PecProvider } from '@/services/mail/mail-providers';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';

interface ProviderPickerProps {
  host: string;
  onSelect: (provider: PecProvider) => void;
}

export function ProviderPicker({ host, onSelect }: ProviderPickerProps) {
  const { t } = useTranslation();
  const selectedId = PEC_PROVIDERS.find((provider) => provider.host === host)?.id;
  const hasNote = selectedId === 'aruba' || selectedId === 'legalmail';

  return (
    <Field
      label={t('mail.form.provider')}
      helper={t(hasNote ? `mail.form.providerNotes.${selectedId}` : 'mail.form.providerHint')}
    >
      <ChipRow isWrapping>
        {PEC_PROVIDERS.map((provider) => (
          <Chip
            key={provider.id}
            label={provider.name}
            isSelected={provider.id === selectedId}
            onPress={() => onSelect(provider)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
