import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
}

/** A button that dims while pressed. */
export function Touchable({ className = '', onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={() => onPress()}
      {...props}
    />
  );
}
