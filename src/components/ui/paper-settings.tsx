import Ionicons from '@expo/vector-icons/Ionicons';
import type { ProviderProps } from 'react-native-paper';

import type { IconName } from './Icon';

/** The Material icon names that the date picker requests, with their Ionicons equivalents. */
const ICON_NAMES: Record<string, IconName> = {
  'calendar-blank': 'calendar-outline',
  calendar: 'calendar-outline',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  close: 'close',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
  pencil: 'create-outline',
  'pencil-outline': 'create-outline',
};

export const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons name={ICON_NAMES[String(name)]} size={size} color={color} aria-hidden />
  ),
};
