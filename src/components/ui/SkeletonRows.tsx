import { View } from 'react-native';

import { ListGroup } from './ListGroup';
import { RowContainer } from './RowContainer';
import { SkeletonBlock } from './Skeleton';

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowContainer key={index}>
          <SkeletonBlock className="h-10 w-10 rounded-tile" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-2/5 rounded-full" />
          </View>
          <SkeletonBlock className="h-3.5 w-16 rounded-full" />
        </RowContainer>
      ))}
    </ListGroup>
  );
}
