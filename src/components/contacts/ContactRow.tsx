import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { ContactSummary } from '@/services/contacts/contact.types';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { RowContainer } from '../ui/RowContainer';
import { Text } from '../ui/Text';
import { countDocuments, describeOpenAmount, getRoleLabel } from './contact-view';

export function ContactRow({ contact, onPress }: { contact: ContactSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const documentCount = countDocuments(contact.balances);
  const subtitle =
    documentCount > 0
      ? `${getRoleLabel(contact, t)} · ${t('common.documentCount', { count: documentCount })}`
      : (contact.email ?? contact.phone ?? t('contacts.noDocuments'));
  const openAmounts = contact.balances
    .filter(({ openCents }) => openCents !== 0)
    .map(
      (balance) =>
        `${describeOpenAmount(balance, t)} ${formatMoney(Math.abs(balance.openCents), balance.currency)}`,
    );

  return (
    <RowContainer
      accessibilityLabel={[contact.name, subtitle, ...openAmounts].join(', ')}
      onPress={onPress}
    >
      <Avatar name={contact.name} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {contact.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
        {openAmounts.map((text, index) => (
          <Text key={index} variant="captionStrong" isTabular>
            {text}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </RowContainer>
  );
}
