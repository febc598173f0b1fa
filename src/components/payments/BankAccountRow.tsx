import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BankAccountView } from '@/services/invoices/payment-view';

import { IconButton } from '../ui/IconButton';
import { RowContainer } from '../ui/RowContainer';
import { Text } from '../ui/Text';

interface BankAccountRowProps {
  account: BankAccountView;
  onCopy: (iban: string) => void;
}

/** The IBAN is not selectable text, because a selection would copy it without its warning. */
export function BankAccountRow({ account, onCopy }: BankAccountRowProps) {
  const { t } = useTranslation();
  const { iban, formattedIban, details } = account;
  const label = t('payments.iban.label');

  return (
    <RowContainer>
      <View className="flex-1 gap-1">
        <Text variant="overline" tone="secondary">
          {iban ? label : t('invoice.fields.bankName')}
        </Text>
        {!!formattedIban && <Text variant="bodyStrong">{formattedIban}</Text>}
        {details.map((detail) => (
          <Text key={detail} variant="caption" tone="secondary">
            {detail}
          </Text>
        ))}
      </View>
      {!!iban && (
        <View className="-ml-2 -mr-1">
          <IconButton
            icon="copy-outline"
            accessibilityLabel={t('common.copyValue', { label })}
            onPress={() => onCopy(iban)}
          />
        </View>
      )}
    </RowContainer>
  );
}
