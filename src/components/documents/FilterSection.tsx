import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

export function FilterSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2 pb-0.5">
      <Text variant="overline" tone="secondary" role="heading" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
