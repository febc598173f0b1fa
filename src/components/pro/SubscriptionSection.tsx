import { useTranslation } from 'react-i18next';

import { useIsPro } from '@/hooks/pro/useProGate';
import { useRestorePurchases } from '@/hooks/pro/useRestorePurchases';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { useToast } from '../ui/useToast';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { SubscriptionStatusRow } from './SubscriptionStatusRow';

/** The subscription's section of Settings, with its own heading. */
export function SubscriptionSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isPro = useIsPro();
  const { restorePurchases, isRestoring } = useRestorePurchases((result) =>
    showToast(result === 'restored' ? t('pro.activated') : t(`pro.notices.${result}.message`)),
  );

  return (
    <>
      <SectionHeader
        title={t('pro.subscription.title')}
        detail={t(isPro ? 'pro.subscription.active' : 'pro.subscription.free')}
      />
      <ListGroup>
        {isPro ? (
          <SubscriptionStatusRow title={t('pro.name')} />
        ) : (
          <ListRow
            hasChevron
            leading={<IconTile icon="sparkles-outline" />}
            title={t('pro.subscription.upgrade')}
            subtitle={t('pro.subscription.upgradeDescription')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {isPro && <ManageSubscriptionRow />}
        <ListRow
          icon="refresh-outline"
          title={t('pro.restorePurchases')}
          value={isRestoring ? t('common.loading') : undefined}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>
    </>
  );
}
