import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductsState } from '@/hooks/pro/useProducts';
import type { PlanId, Product } from '@/platform/billing';

import { Banner } from '../ui/Banner';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PlanOption } from './PlanOption';

const STATUS_ICONS = { slow: 'time-outline', unreachable: 'cloud-offline-outline' } as const;

interface PlanListProps {
  state: ProductsState;
  selectedProduct: Product | undefined;
  onSelect: (planId: PlanId) => void;
}

/** The plans and their renewal terms, or why the store has not sent them. */
export function PlanList({ state, selectedProduct, onSelect }: PlanListProps) {
  const { t } = useTranslation();

  if (state.status === 'slow' || state.status === 'unreachable') {
    return (
      <Banner
        tone="warning"
        icon={STATUS_ICONS[state.status]}
        title={t(`pro.notices.${state.status}.title`)}
        message={t(`pro.notices.${state.status}.message`)}
      />
    );
  }
  if (state.status !== 'ready' || !selectedProduct) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-[68px] rounded-card" />
        <SkeletonBlock className="h-[68px] rounded-card" />
      </Skeleton>
    );
  }

  const products = [...state.products].sort((a, b) => b.priceCents - a.priceCents);

  return (
    <>
      <View role="radiogroup" accessibilityLabel={t('pro.planList')} className="gap-3">
        {products.map((product) => (
          <PlanOption
            key={product.planId}
            product={product}
            isSelected={product.planId === selectedProduct.planId}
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
