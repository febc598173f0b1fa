import { View } from 'react-native';

import { Text } from './Text';

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const initials = words.slice(0, 2).map((word) => Array.from(word)[0]);
  return initials.join('').toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-tile bg-surface-muted"
    >
      <Text variant="captionStrong" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
