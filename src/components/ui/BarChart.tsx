import { View } from 'react-native';

import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

export interface ChartColumn {
  key: string;
  /** One bar for each series. A value that is not positive draws only the baseline. */
  bars: readonly { value: number; tone: Tone }[];
  label?: string;
  /** States the period and its values, since the bars show no figures. */
  accessibilityLabel: string;
  isSelected?: boolean;
  onPress?: () => void;
}

interface BarChartProps {
  columns: readonly ChartColumn[];
  height?: number;
  /** Labels for both ends of the axis, when the columns have none. */
  rangeLabels?: readonly [string, string];
}

const MIN_BAR_HEIGHT = 3;
const COLUMN_CLASS = 'flex-1 gap-1.5 px-[3px]';

interface ColumnProps {
  column: ChartColumn;
  height: number;
  maxValue: number;
  isDimmed: boolean;
}

function Column({ column, height, maxValue, isDimmed }: ColumnProps) {
  const { colors } = useTheme();
  const { bars, label, accessibilityLabel, isSelected, onPress } = column;

  const content = (
    <>
      <View className="flex-row items-end gap-0.5" style={{ height, opacity: isDimmed ? 0.45 : 1 }}>
        {bars.map(({ value, tone }, seriesIndex) => (
          <View
            key={seriesIndex}
            className="flex-1 rounded"
            style={{
              height: Math.max((value / maxValue) * height, MIN_BAR_HEIGHT),
              backgroundColor: value > 0 ? colors[TONE_COLORS[tone]] : colors.surfaceMuted,
            }}
          />
        ))}
      </View>
      {!!label && (
        <Text
          variant="label"
          tone={isSelected ? 'default' : 'secondary'}
          maxFontSizeMultiplier={1.2}
          className="-mx-[3px] text-center"
        >
          {label}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      className={COLUMN_CLASS}
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" className={COLUMN_CLASS} accessibilityLabel={accessibilityLabel}>
      {content}
    </View>
  );
}

export function BarChart({ columns, height = 56, rangeLabels }: BarChartProps) {
  const maxValue = Math.max(1, ...columns.flatMap(({ bars }) => bars.map(({ value }) => value)));
  const hasSelection = columns.some(({ isSelected }) => isSelected);

  return (
    <View className="gap-1.5">
      <View className="-mx-[3px] flex-row">
        {columns.map((column) => (
          <Column
            key={column.key}
            column={column}
            height={height}
            maxValue={maxValue}
            isDimmed={hasSelection && !column.isSelected}
          />
        ))}
      </View>
      {rangeLabels && (
        <View aria-hidden className="flex-row justify-between">
          {rangeLabels.map((label, index) => (
            <Text key={index} variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
