import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** On a narrower screen, the active tab has no room for both its icon and its label. */
const MIN_WIDTH_FOR_ACTIVE_ICON = 360;

interface TabButtonProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, isActive, onPress }: TabButtonProps) {
  const { width } = useWindowDimensions();
  const hasIcon = !isActive || width >= MIN_WIDTH_FOR_ACTIVE_ICON;

  return (
    <Touchable
      role="tab"
      accessibilityLabel={label}
      aria-selected={isActive}
      className={`h-touch-target min-w-touch-target grow flex-row items-center justify-center gap-1.5 rounded-full ${isActive ? 'shrink bg-primary px-2' : ''}`}
      onPress={onPress}
    >
      {hasIcon && (
        <Icon name={icon} size={isActive ? 18 : 22} tone={isActive ? 'onPrimary' : 'secondary'} />
      )}
      {isActive && (
        <Text
          variant="captionStrong"
          tone="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}
