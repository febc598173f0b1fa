import { useTranslation } from 'react-i18next';

import { buildIbanWarningView } from '@/services/invoices/warning-view';
import type { IbanWarning } from '@/services/payments/iban-rules';

import { Banner } from '../ui/Banner';

export const IBAN_WARNING_TONES = { 'iban-invalid': 'danger', 'iban-changed': 'warning' } as const;

interface IbanWarningsProps {
  warnings: readonly IbanWarning[];
  onConfirm: (iban: string) => void;
}

export function IbanWarnings({ warnings, onConfirm }: IbanWarningsProps) {
  const { t } = useTranslation();

  return warnings.map((warning) => {
    const { type, title, message } = buildIbanWarningView(warning, t);
    return (
      <Banner
        key={type + warning.iban}
        tone={IBAN_WARNING_TONES[warning.type]}
        title={title}
        message={message}
        action={{ label: t('payments.iban.confirm'), onPress: () => onConfirm(warning.iban) }}
      />
    );
  });
}
