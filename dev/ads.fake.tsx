import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { createStore } from 'zustand';

import type { AdSlot, AdSlotId } from '@/platform/ads';

export interface FakeAds {
  AdSlot: AdSlot;
  /** The props of every render, for checking that an ad receives nothing but its slot id. */
  readonly receivedProps: { slotId: AdSlotId }[];
  /** A failing slot throws while it renders. */
  setFailing(isFailing: boolean): void;
}

export function createFakeAds(): FakeAds {
  const failure = createStore<boolean>(() => false);
  const receivedProps: FakeAds['receivedProps'] = [];

  function FakeAdSlot(props: { slotId: AdSlotId }) {
    const isFailing = useSyncExternalStore(failure.subscribe, failure.getState);
    receivedProps.push(props);
    if (isFailing) throw new Error(`ad slot ${props.slotId} is set to fail`);

    return (
      <View style={styles.slot} testID={`ad-${props.slotId}`}>
        <Text style={styles.label}>AD</Text>
      </View>
    );
  }

  return {
    AdSlot: FakeAdSlot,
    receivedProps,
    setFailing: (isFailing) => failure.setState(isFailing),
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
