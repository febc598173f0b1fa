import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { AdSlotId } from '@/platform/ads';

const SLOT_ICONS: Record<AdSlotId, IconName> = {
  'documents-list': 'mail-outline',
  'contacts-list': 'pricetags-outline',
  'calendar-list': 'sync-outline',
};

/** The release's `AdSlot`: the app's own promotion, with no vendor and no network. */
export function ProPromotionSlot({ slotId }: { slotId: AdSlotId }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile icon={SLOT_ICONS[slotId]} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" tone="secondary">
          {t('ads.overline')}
        </Text>
        <Text variant="bodyStrong">{t(`ads.promotions.${slotId}`)}</Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Card>
  );
}
