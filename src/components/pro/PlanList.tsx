import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductsState } from '@/hooks/pro/useProducts';
import type { PlanId, Product } from '@/platform/billing';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PlanOption } from './PlanOption';

interface PlanListProps {
  state: ProductsState;
  selectedProduct: Product | undefined;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({ state, selectedProduct, onSelect }: PlanListProps) {
  const { t } = useTranslation();

  if (state.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock className="h-[68px] rounded-card" />
        <SkeletonBlock className="h-[68px] rounded-card" />
      </Skeleton>
    );
  }

  if (state.status !== 'ready') return null;

  const products = [...state.products].sort((a, b) => b.priceCents - a.priceCents);

  return (
    <>
      <View role="radiogroup" accessibilityLabel={t('pro.planList')} className="gap-3">
        {products.map((product) => (
          <PlanOption
            key={product.planId}
            product={product}
            isSelected={product.planId === selectedProduct?.planId}
            onPress={() => onSelect(product.planId)}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary" className="px-2 text-center">
        {t('pro.renewalTerms')}
      </Text>
    </>
  );
}
