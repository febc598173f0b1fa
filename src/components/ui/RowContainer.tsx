import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

export interface RowContainerProps extends Pick<
  PressableProps,
  'role' | 'accessibilityLabel' | 'accessibilityHint' | 'aria-checked' | 'aria-expanded' | 'testID'
> {
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

const ROW_CLASS = 'min-h-button flex-row items-center gap-3 px-4 py-3';

/** The padding, role and pressed state that every row of a ListGroup shares. */
export function RowContainer({ onPress, onLongPress, isDisabled, ...props }: RowContainerProps) {
  if (!onPress) return <View className={ROW_CLASS} {...props} />;

  return (
    <Pressable
      {...props}
      role={props.role ?? 'button'}
      className={`${ROW_CLASS} active:bg-surface-muted ${isDisabled ? 'opacity-50' : ''}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
    />
  );
}
