import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { AdSlotId } from '@/platform/ads';

/** The release's `AdSlot`: the app's own promotion, with no vendor and no network. */
export function ProPromotionSlot({ slotId }: { slotId: AdSlotId }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surface-muted p-4">
      <IconTile icon="sparkles-outline" tone="outlined" />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" tone="secondary">
          {t('ads.overline')}
        </Text>
        <Text variant="bodyStrong">{t(`ads.promotions.${slotId}`)}</Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </View>
  );
}
