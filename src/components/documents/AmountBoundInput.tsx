import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { typography } from '@/constants/design-tokens';

import { MAX_FONT_SCALE, Text } from '../ui/Text';
import { useSheetKeyboardTarget } from '../ui/useSheetKeyboardTarget';
import { useTheme } from '../ui/useTheme';

interface AmountBoundInputProps {
  /** The visible label, inside the field. */
  prefix: string;
  accessibilityLabel: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function AmountBoundInput({ prefix, error, ...inputProps }: AmountBoundInputProps) {
  const { colors, isDark } = useTheme();
  const { registerTarget, unregisterTarget } = useSheetKeyboardTarget();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View
      className={`min-h-field justify-center rounded-control border bg-surface ${error ? 'border-danger' : validBorderClass}`}
    >
      <View className="flex-row items-center gap-2 px-3.5">
        <Text aria-hidden tone="secondary">
          {prefix}
        </Text>
        <TextInput
          {...inputProps}
          accessibilityHint={error}
          keyboardType="decimal-pad"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          cursorColor={colors.text}
          style={[styles.input, { color: colors.text }]}
          onFocus={(event) => {
            registerTarget(event);
            setIsFocused(true);
          }}
          onBlur={(event) => {
            unregisterTarget(event);
            setIsFocused(false);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    // The container's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
  },
});
