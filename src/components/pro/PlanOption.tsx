import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '@/platform/billing';

import { CheckMark } from '../ui/CheckMark';
import { ListRow } from '../ui/ListRow';
import { formatMonthlyPrice } from './monthly-price';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ product, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation();
  const { planId, displayPrice } = product;
  const monthlyPrice = planId === 'annual' ? formatMonthlyPrice(product) : null;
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
          monthlyPrice
            ? t('pro.monthlyEquivalent', { price: monthlyPrice })
            : t('pro.cancelAnyTime')
        }
        amount={t(`pro.price.${planId}`, { price: displayPrice })}
        onPress={onPress}
      />
    </View>
  );
}
