import { View } from 'react-native';

import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface StatementProps {
  icon: IconName;
  title: string;
  text: string;
  /** Pads it as a row of a ListGroup. Without it the statement lies on the page background. */
  isRow?: boolean;
}

export function Statement({ icon, title, text, isRow }: StatementProps) {
  return (
    <View className={`flex-row gap-3.5 ${isRow ? 'p-4' : ''}`}>
      <IconTile icon={icon} tone={isRow ? 'neutral' : 'outlined'} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {text}
        </Text>
      </View>
    </View>
  );
}
