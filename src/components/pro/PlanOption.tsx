import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { Product } from '@/platform/billing';

import { CheckMark } from '../ui/CheckMark';
import { ListRow } from '../ui/ListRow';

const MONTHS_PER_YEAR = 12;

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ product, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { planId, displayPrice, priceCents, currency } = product;
  const monthlyPrice = formatMoney(Math.round(priceCents / MONTHS_PER_YEAR), currency);
  // The padding makes up for the thinner border, so the content stays still.
  const borderClass = isSelected ? 'border-2 border-primary' : 'border border-border p-px';

  return (
    <View className={`overflow-hidden rounded-card bg-surface ${borderClass}`}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<CheckMark isChecked={isSelected} />}
        title={t(`pro.plans.${planId}`)}
        subtitle={
          planId === 'annual'
            ? t('pro.monthlyEquivalent', { price: monthlyPrice })
            : t('pro.cancelAnyTime')
        }
        amount={t(`pro.price.${planId}`, { price: displayPrice })}
        onPress={onPress}
      />
    </View>
  );
}
