import { useTranslation } from 'react-i18next';

import { useProGate } from '@/hooks/pro/useProGate';
import { usePlatform } from '@/hooks/useServices';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AdSlotId } from '@/platform/ads';

import { ErrorBoundary } from '../recovery/ErrorBoundary';
import { Touchable } from '../ui/Touchable';

/** The only host of `AdSlot`. It handles the press, so that the ad needs no navigation. */
export function AdBanner({ slotId }: { slotId: AdSlotId }) {
  const { t } = useTranslation();
  const { AdSlot } = usePlatform();
  const navigation = useAppNavigation();
  const { isPro } = useProGate();
  if (isPro) return null;

  return (
    <ErrorBoundary renderFallback={() => null}>
      <Touchable
        accessibilityHint={t('ads.openPaywall')}
        onPress={() => navigation.navigate('Paywall')}
      >
        <AdSlot slotId={slotId} />
      </Touchable>
    </ErrorBoundary>
  );
}
