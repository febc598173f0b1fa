import { View } from 'react-native';

import { Overline } from './Overline';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export interface SummaryFigure {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

const CELL_CLASS = 'shrink grow gap-1 border-l border-border pl-2.5 pr-2';

function FigureCell({ label, value, tone, onPress }: SummaryFigure) {
  const content = (
    <>
      <Overline>{label}</Overline>
      <Text variant="bodyStrong" tone={tone} isTabular={/\d[.,]\d/.test(value)}>
        {value}
      </Text>
    </>
  );

  if (!onPress) return <View className={CELL_CLASS}>{content}</View>;
  return (
    <Touchable
      className={`${CELL_CLASS} -my-0.5 min-h-touch-target justify-center`}
      accessibilityLabel={`${label}, ${value}`}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

/** Figures wrap instead of being cut. The negative margin clips the divider that starts a line. */
export function SummaryFigures({ figures }: { figures: readonly SummaryFigure[] }) {
  return (
    <View className="overflow-hidden border-t border-border pt-3.5">
      <View className="-ml-[11px] -mr-2 flex-row flex-wrap gap-y-3">
        {figures.map((figure) => (
          <FigureCell key={figure.label} {...figure} />
        ))}
      </View>
    </View>
  );
}
