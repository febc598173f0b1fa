import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients } from '@/constants/design-tokens';

import { useTheme } from './useTheme';

export type GradientTone = 'neutral' | 'success' | 'warning' | 'danger';

/** Fills its parent, which must clip it. */
export function InverseGradient({ tone = 'neutral' }: { tone?: GradientTone }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={
        tone === 'neutral' ? [gradients.neutralStart, colors.surfaceInverse] : gradients[tone]
      }
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
      locations={[0, 0.65]}
      style={StyleSheet.absoluteFill}
    />
  );
}
