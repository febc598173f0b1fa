import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLink } from '@/components/pro/LegalLink';
import { ManageSubscriptionRow } from '@/components/pro/ManageSubscriptionRow';
import { PaywallFooter } from '@/components/pro/PaywallFooter';
import { PaywallHero } from '@/components/pro/PaywallHero';
import { PlanList } from '@/components/pro/PlanList';
import { SubscriptionStatusRow } from '@/components/pro/SubscriptionStatusRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePaywall } from '@/hooks/pro/usePaywall';
import type { ScreenProps } from '@/navigation/navigation.types';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const paywall = usePaywall(route.params?.destination);
  const closePaywall = () => navigation.goBack();

  const restoreButton = !paywall.isSubscribed && (
    <View className="-mr-3">
      <Button
        variant="text"
        label={t('pro.restore')}
        isLoading={paywall.isRestoring}
        isDisabled={paywall.isPurchasing}
        onPress={paywall.restorePurchases}
      />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader onClose={closePaywall} action={restoreButton} />}
      footer={<PaywallFooter paywall={paywall} onClose={closePaywall} />}
    >
      {paywall.isSubscribed && (
        <ListGroup>
          <SubscriptionStatusRow title={t('pro.subscription.subscribed')} />
          <ManageSubscriptionRow />
        </ListGroup>
      )}
      <PaywallHero />
      {!paywall.isSubscribed && (
        <PlanList
          state={paywall.productsState}
          selectedProduct={paywall.selectedProduct}
          onSelect={paywall.selectPlan}
        />
      )}
      <View className="-my-3 flex-row flex-wrap justify-center">
        <LegalLink label={t('pro.termsLink')} onPress={() => navigation.navigate('LegalNotes')} />
        <LegalLink label={t('pro.privacyLink')} onPress={() => navigation.navigate('Privacy')} />
      </View>
    </Screen>
  );
}
