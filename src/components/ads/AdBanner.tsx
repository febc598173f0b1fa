import type { AdSlotId } from '@/platform/ads';

export function AdBanner(_props: { slotId: AdSlotId }) {
  return null;
}
