import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PurchaseNotice, usePaywall } from '@/hooks/pro/usePaywall';

import { Banner } from '../ui/Banner';
import { BottomActionBar } from '../ui/BottomActionBar';
import { Button } from '../ui/Button';
import type { StatusTone } from '../ui/tones';

const NOTICE_TONES: Record<PurchaseNotice, StatusTone> = {
  failed: 'danger',
  pending: 'info',
  unconfirmed: 'info',
  'nothing-to-restore': 'info',
  'restore-failed': 'danger',
};

interface PaywallFooterProps {
  paywall: ReturnType<typeof usePaywall>;
  onClose: () => void;
}

/** The notice sits beside the button, where it is visible at any scroll position. */
export function PaywallFooter({ paywall, onClose }: PaywallFooterProps) {
  const { t } = useTranslation();
  const { notice, productsState, selectedProduct: product } = paywall;

  function getButtonProps() {
    if (paywall.isSubscribed) return { label: t('common.done'), onPress: paywall.leavePaywall };
    if (notice === 'pending' || notice === 'unconfirmed') {
      return { label: t('common.done'), onPress: onClose };
    }
    if (!product) {
      const isLoading = productsState.status === 'loading';
      const label = t(isLoading ? 'common.loading' : 'common.tryAgain');
      return { label, isLoading, onPress: paywall.reloadProducts };
    }
    const price = t(`pro.price.${product.planId}`, { price: product.displayPrice });
    const buyLabel = product.hasTrial ? t('pro.buyWithTrial') : t('pro.buy', { price });
    return {
      label: notice === 'failed' ? t('common.tryAgain') : buyLabel,
      isLoading: paywall.isPurchasing,
      isDisabled: paywall.isRestoring,
      onPress: () => paywall.purchasePlan(product.planId),
    };
  }

  return (
    <BottomActionBar>
      {notice && (
        <View aria-live="polite">
          <Banner
            tone={NOTICE_TONES[notice]}
            title={t(`pro.notices.${notice}.title`)}
            message={t(`pro.notices.${notice}.message`)}
          />
        </View>
      )}
      <Button {...getButtonProps()} />
    </BottomActionBar>
  );
}
