import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { typography } from '@/constants/design-tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';
import { useSheetKeyboardTarget } from './useSheetKeyboardTarget';
import { useTheme } from './useTheme';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  accessibilityLabel: string;
  onSubmit?: () => void;
  onFocusChange?: (isFocused: boolean) => void;
  /** Takes the free width of a row. */
  isFlexible?: boolean;
}

export function SearchField({
  onSubmit,
  onFocusChange,
  isFlexible,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { registerTarget, unregisterTarget } = useSheetKeyboardTarget();
  const [isFocused, setIsFocused] = useState(false);

  const changeFocus = (hasFocus: boolean) => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };
  const borderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View
      className={`min-h-field flex-row items-center gap-2 rounded-control border bg-surface pl-3.5 ${borderClass} ${isFlexible ? 'flex-1' : ''}`}
    >
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.text}
        style={[styles.input, { color: colors.text }]}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={(event) => {
          registerTarget(event);
          changeFocus(true);
        }}
        onBlur={(event) => {
          unregisterTarget(event);
          changeFocus(false);
        }}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          tone="secondary"
          icon="close-circle"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: 10,
    paddingVertical: 8,
    // The container's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
