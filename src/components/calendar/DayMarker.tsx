import { View } from 'react-native';

import type { DayState } from './month-view';

// Each state has its own shape as well as its colour: diamond, dot, ring and tick.
const SHAPE_CLASSES: Record<DayState, string> = {
  overdue: 'h-1.5 w-1.5 rotate-45 bg-danger',
  dueSoon: 'h-1.5 w-1.5 rounded-full bg-warning',
  later: 'h-[7px] w-[7px] rounded-full border-[1.5px] border-text-secondary',
  done: 'mb-0.5 h-[5px] w-2 -rotate-45 border-b-2 border-l-2 border-success',
};

export function DayMarker({ state }: { state: DayState | undefined }) {
  return (
    <View className="h-2.5 w-2.5 items-center justify-center">
      {state && <View key={state} className={SHAPE_CLASSES[state]} />}
    </View>
  );
}
