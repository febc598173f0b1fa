import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PartyView } from '@/services/invoices/invoice-view';

import { Icon } from '../ui/Icon';
import { RowContainer } from '../ui/RowContainer';
import { Text } from '../ui/Text';

interface PartyRowProps {
  party: PartyView;
  onOpenContact?: () => void;
}

export function PartyRow({ party, onOpenContact }: PartyRowProps) {
  const { t } = useTranslation();

  return (
    <RowContainer
      onPress={onOpenContact}
      accessibilityHint={onOpenContact && t('invoice.openContact')}
    >
      <View className="flex-1 gap-0.5 py-0.5">
        <Text variant="overline" tone="secondary">
          {party.label}
        </Text>
        <Text variant="bodyStrong" className="pt-0.5">
          {party.name}
        </Text>
        {party.details.map((detail) => (
          <Text key={detail} variant="caption" tone="secondary">
            {detail}
          </Text>
        ))}
      </View>
      {onOpenContact && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </RowContainer>
  );
}
