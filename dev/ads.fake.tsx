import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createStore } from 'zustand';

import { ProPromotionSlot } from '@/ads/ProPromotionSlot';
import type { AdSlot, AdSlotId } from '@/platform/ads';

export interface FakeAds {
  AdSlot: AdSlot;
  /** The props of every render, for checking that an ad receives nothing but its slot id. */
  readonly receivedProps: { slotId: AdSlotId }[];
  /** A failing slot throws while it renders. */
  setFailing(isFailing: boolean): void;
  /** Shows the release's promotion instead of the blank placeholder. */
  setShowingPromotion(isShowingPromotion: boolean): void;
}

export function createFakeAds(): FakeAds {
  const store = createStore(() => ({ isFailing: false, isShowingPromotion: false }));
  const receivedProps: FakeAds['receivedProps'] = [];

  function FakeAdSlot(props: { slotId: AdSlotId }) {
    const { isFailing, isShowingPromotion } = useSyncExternalStore(store.subscribe, store.getState);
    receivedProps.push(props);
    if (isFailing) throw new Error(`ad slot ${props.slotId} is set to fail`);
    if (isShowingPromotion) return <ProPromotionSlot {...props} />;

    return (
      <View style={styles.slot} testID={`ad-${props.slotId}`}>
        <Text style={styles.label}>AD</Text>
      </View>
    );
  }

  return {
    AdSlot: FakeAdSlot,
    receivedProps,
    setFailing: (isFailing) => store.setState({ isFailing }),
    setShowingPromotion: (isShowingPromotion) => store.setState({ isShowingPromotion }),
  };
}

// A vendor's view knows nothing of the app's theme, so these greys suit both appearances.
const styles = StyleSheet.create({
  slot: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: 'rgba(128, 132, 138, 0.35)',
  },
  label: { color: '#767B82', fontSize: 11, fontWeight: '700', letterSpacing: 1.2 },
});
