import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { PaywallNotice, usePaywall } from '@/hooks/pro/usePaywall';

import { Banner } from '../ui/Banner';
import { BottomActionBar } from '../ui/BottomActionBar';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { StatusTone } from '../ui/tones';

const NOTICE_TONES: Record<PaywallNotice, StatusTone> = {
  slow: 'warning',
  unreachable: 'warning',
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

/** The notice and the price sit beside the button, where they are visible at any scroll position. */
export function PaywallFooter({ paywall, onClose }: PaywallFooterProps) {
  const { t } = useTranslation();
  const { notice, productsState, selectedProduct: product } = paywall;
  const isAwaitingStore = notice === 'pending' || notice === 'unconfirmed';

  function getButtonProps() {
    if (paywall.isSubscribed) return { label: t('common.done'), onPress: paywall.leavePaywall };
    if (isAwaitingStore) return { label: t('common.done'), onPress: onClose };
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
        <ScrollView className="max-h-72" aria-live="polite">
          <Banner
            tone={NOTICE_TONES[notice]}
            title={t(`pro.notices.${notice}.title`)}
            message={t(`pro.notices.${notice}.message`)}
          />
        </ScrollView>
      )}
      {product?.hasTrial && !paywall.isSubscribed && !isAwaitingStore && (
        <Text variant="captionStrong" className="text-center">
          {t(`pro.trialOffer.${product.planId}`, { price: product.displayPrice })}
        </Text>
      )}
      <Button {...getButtonProps()} />
    </BottomActionBar>
  );
}
