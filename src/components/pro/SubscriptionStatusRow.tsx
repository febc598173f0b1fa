import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { toIsoDate } from '@/lib/dates';
import { joinTexts } from '@/lib/text';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** The plan and the current period of an active subscription. */
export function SubscriptionStatusRow({ title }: { title: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { entitlement } = useStore(useServices().entitlementService.store);
  if (!entitlement || entitlement.plan === 'none') return null;
  const { plan, expiresAt, isExpiryEstimated, isTrial } = entitlement;

  function describePeriod(): string | null {
    if (expiresAt === null || isExpiryEstimated) return null;
    const expiryDate = toIsoDate(new Date(expiresAt));
    if (expiryDate < today) return t('pro.subscription.awaitingRenewal');
    const key = isTrial ? 'pro.subscription.trialUntil' : 'pro.subscription.activeUntil';
    return t(key, { date: formatDate(expiryDate) });
  }

  return (
    <ListRow
      leading={<IconTile icon="checkmark-circle" tone="success" />}
      title={title}
      subtitle={joinTexts([t(`pro.subscription.plan.${plan}`), describePeriod()], '\n')}
    />
  );
}
