import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type BlurEvent,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';

import { radii, sizes, typography } from '@/constants/design-tokens';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE } from './Text';
import { useSheetKeyboardTarget } from './useSheetKeyboardTarget';
import { useTextLayout } from './useTextLayout';
import { useTheme } from './useTheme';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'editable'
  | 'inputMode'
  | 'keyboardType'
  | 'maxLength'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'selectTextOnFocus'
  | 'submitBehavior'
  | 'textContentType'
>;

export interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  isPassword?: boolean;
  ref?: Ref<NativeTextInput>;
}

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  error,
  helper,
  isFlexible,
  isPassword = false,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { textScale } = useTextLayout();
  const { registerTarget, unregisterTarget } = useSheetKeyboardTarget();
  const [isRevealed, setIsRevealed] = useState(false);

  const extraHeight = typography.body.lineHeight * (textScale - 1);
  const height = sizes.field + Math.max(extraHeight, 0);

  return (
    <Field label={label} error={error} helper={helper} isFlexible={isFlexible}>
      <View className="justify-center">
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          accessibilityHint={error ?? helper}
          error={!!error}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          outlineStyle={styles.outline}
          contentStyle={isPassword && styles.passwordContent}
          style={[
            styles.input,
            { backgroundColor: colors.surface },
            inputProps.multiline ? { minHeight: height * 2 } : { height },
          ]}
          onFocus={registerTarget}
          onBlur={(event: BlurEvent) => {
            unregisterTarget(event);
            onBlur?.();
          }}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <View className="absolute right-0.5 z-10">
            <IconButton
              variant="plain"
              tone="secondary"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize },
  outline: { borderRadius: radii.control },
  passwordContent: { marginRight: sizes.touchTarget - 8 },
});
