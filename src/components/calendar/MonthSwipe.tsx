import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 48;
const FADE_DISTANCE = 320;

/** A short, fast swipe counts as the distance it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

interface MonthSwipeProps {
  onShift: (monthCount: number) => void;
  children: ReactNode;
}

export function MonthSwipe({ onShift, children }: MonthSwipeProps) {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        const monthCount = distance < 0 ? 1 : -1;
        scheduleOnRN(onShift, monthCount);
        // The new month enters from the side opposite to the one that the old month left by.
        offset.set(monthCount * FADE_DISTANCE);
      }
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
