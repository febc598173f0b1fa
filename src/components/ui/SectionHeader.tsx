import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { LabeledAction } from './ui.types';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-2">
      <Text variant="overline" tone="secondary" role="heading" className="shrink py-0.5">
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" tone="secondary" className="shrink">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable
          className="-my-3 min-h-touch-target min-w-touch-target items-end justify-center"
          onPress={action.onPress}
        >
          <Text variant="captionStrong">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}
