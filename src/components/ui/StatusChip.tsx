import { View } from 'react-native';

import { Text } from './Text';
import { STATUS_STYLES, TONE_COLORS, type StatusTone } from './tones';
import { useTheme } from './useTheme';

interface StatusChipProps {
  label: string;
  tone?: StatusTone;
}

export function StatusChip({ label, tone = 'neutral' }: StatusChipProps) {
  const { colors } = useTheme();
  const { containerClass, contentTone } = STATUS_STYLES[tone];

  return (
    <View
      className={`max-w-full flex-row items-center gap-[5px] rounded-full px-[9px] py-[3px] ${containerClass}`}
    >
      <View
        className="h-1.5 w-1.5 rounded-full"
        style={{ backgroundColor: colors[TONE_COLORS[contentTone]] }}
      />
      <Text variant="label" tone={contentTone} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}
