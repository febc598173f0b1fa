import { View } from 'react-native';

import type { GroupPosition } from '@/components/ui/ListGroupItem';
import { Text } from '@/components/ui/Text';

const POSITION_CLASSES: Record<GroupPosition, string> = {
  first: 'rounded-t-card border-t pt-4',
  middle: '',
  last: 'rounded-b-card border-b pb-4',
  only: 'rounded-card border-y py-4',
};

/** One slice of the card that holds a message. It is plain text, so nothing remote can load. */
export function BodyBlock({ text, position }: { text: string; position: GroupPosition }) {
  return (
    <View className={`border-x border-border bg-surface px-4 ${POSITION_CLASSES[position]}`}>
      <Text selectable>{text}</Text>
    </View>
  );
}
