import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a TextField, and opens a picker instead of the keyboard. */
export function PickerField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const isClearable = value !== null && onClear !== undefined;

  return (
    <Field {...fieldProps}>
      <View
        className={`flex-row items-center rounded-control border bg-surface ${error ? 'border-danger' : 'border-border'}`}
      >
        <Touchable
          accessibilityLabel={label}
          aria-valuetext={value ?? placeholder}
          className={`min-h-[46px] flex-1 flex-row items-center gap-2 py-2 pl-4 ${isClearable ? '' : 'pr-3'}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
        >
          <Text
            tone={value === null ? 'secondary' : 'default'}
            numberOfLines={2}
            className="flex-1"
          >
            {value ?? placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={18} tone="secondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            tone="secondary"
            icon="close-circle"
            accessibilityLabel={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
