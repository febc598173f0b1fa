import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** One grey block. `className` gives its size and radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`bg-surface-muted ${className}`} />;
}

/** Announces loading and pulses its blocks. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible aria-busy accessibilityLabel={t('common.loading')} className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}
