import { StyleSheet, View } from 'react-native';

import { shadows } from '@/constants/design-tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './ui.types';
import { useTheme } from './useTheme';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  /** Also called for the selected option. */
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** One option a line, for labels that do not fit side by side. */
  isVertical?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isVertical,
}: SegmentedControlProps<Value>) {
  const selectedClass = useTheme().isDark ? 'bg-border-strong' : 'bg-surface';

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className={`rounded-control bg-surface-muted ${isVertical ? '' : 'flex-row flex-wrap'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className="min-h-touch-target min-w-[22%] shrink grow p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow justify-center rounded-[11px] px-2 py-1 ${isSelected ? selectedClass : ''}`}
              style={isSelected && styles.selected}
            >
              <Text
                variant="captionStrong"
                tone={isSelected ? 'default' : 'secondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ selected: { boxShadow: shadows.raised } });
