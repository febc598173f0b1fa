import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { ContactSummary } from '@/services/contacts/contact.types';

import { Avatar } from '../ui/Avatar';
import { RowContainer } from '../ui/RowContainer';
import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';
import { countDocuments, describeOpenAmount, getRoleLabel } from './contact-view';

export function ContactRow({ contact, onPress }: { contact: ContactSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isNarrow, isLargeText } = useTextLayout();
  const documentCount = countDocuments(contact.balances);
  const separator = isLargeText ? '\n' : ' · ';
  const subtitle =
    documentCount > 0
      ? [getRoleLabel(contact, t), t('common.documentCount', { count: documentCount })].join(
          separator,
        )
      : (contact.email ?? contact.phone ?? t('contacts.noDocuments'));
  const openAmounts = contact.balances
    .filter(({ openCents }) => openCents !== 0)
    .map((balance) => ({
      label: describeOpenAmount(balance, t),
      amount: formatMoney(Math.abs(balance.openCents), balance.currency),
    }));
  const amountLabels = openAmounts.map(({ label, amount }) => `${label} ${amount}`);

  return (
    <RowContainer
      accessibilityLabel={[contact.name, subtitle, ...amountLabels].join(', ')}
      onPress={onPress}
    >
      <View className="self-start">
        <Avatar name={contact.name} />
      </View>
      <View className={`flex-1 gap-x-3 gap-y-0.5 ${isNarrow ? '' : 'flex-row items-center'}`}>
        <View className={`gap-0.5 ${isNarrow ? '' : 'flex-1'}`}>
          <Text variant="bodyStrong" numberOfLines={isNarrow ? 2 : 1}>
            {contact.name}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={isNarrow ? undefined : 1}>
            {subtitle}
          </Text>
        </View>
        {openAmounts.length > 0 && (
          <View className="gap-1">
            {openAmounts.map(({ label, amount }, index) => (
              <View
                key={index}
                className={
                  isNarrow
                    ? 'flex-row flex-wrap items-baseline gap-x-2'
                    : 'flex-col-reverse items-end gap-0.5'
                }
              >
                <Text variant="caption" tone="secondary">
                  {label}
                </Text>
                <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.7}>
                  {amount}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </RowContainer>
  );
}
