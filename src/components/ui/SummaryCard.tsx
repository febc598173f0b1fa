import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InverseGradient, type GradientTone } from './InverseGradient';
import { SummaryFigures, type SummaryFigure } from './SummaryFigures';
import { Text } from './Text';
import { inverseTheme } from './themes';
import { ThemeScope } from './ThemeScope';
import { Touchable } from './Touchable';
import { Icon } from './Icon';
import type { LabeledAction } from './ui.types';

interface SummaryCardProps {
  tone?: GradientTone;
  overline?: string;
  figures?: readonly SummaryFigure[];
  /** Makes the part above the figures a button with a chevron. `label` is its accessibility hint. */
  action?: LabeledAction;
  children: ReactNode;
}

/** Its children use the inverse theme, so every tone is readable on the dark gradient. */
export function SummaryCard({ tone, overline, figures, action, children }: SummaryCardProps) {
  const content = (
    <>
      {!!overline && (
        <Text variant="overline" tone="secondary" className="pr-6">
          {overline}
        </Text>
      )}
      {children}
    </>
  );

  return (
    <View className="overflow-hidden rounded-sheet">
      <InverseGradient tone={tone} />
      <ThemeScope theme={inverseTheme} className="gap-4 p-5">
        {action ? (
          <Touchable className="gap-1.5" accessibilityHint={action.label} onPress={action.onPress}>
            {content}
            <View className="absolute -top-0.5 right-0">
              <Icon name="chevron-forward" size={18} tone="secondary" />
            </View>
          </Touchable>
        ) : (
          <View className="gap-1.5">{content}</View>
        )}
        {figures && <SummaryFigures figures={figures} />}
      </ThemeScope>
    </View>
  );
}
