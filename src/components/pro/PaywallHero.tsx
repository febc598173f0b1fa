import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeadingIcon } from '../ui/LeadingIcon';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

const BENEFITS = [
  { key: 'mail', icon: 'mail-outline' },
  { key: 'calendar', icon: 'calendar-outline' },
  { key: 'tags', icon: 'pricetags-outline' },
  { key: 'accountant', icon: 'briefcase-outline' },
  { key: 'ads', icon: 'eye-off-outline' },
] as const;

export function PaywallHero() {
  const { t } = useTranslation();
  return (
    <SummaryCard overline={t('pro.name')}>
      <Text variant="title" role="heading">
        {t('pro.headline')}
      </Text>
      <View className="gap-3 pt-2.5">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3">
            <LeadingIcon textVariant="body" name={icon} size={20} tone="success" />
            <Text className="flex-1">{t(`pro.benefits.${key}`)}</Text>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}
