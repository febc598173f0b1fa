import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { STATUS_STYLES, type StatusTone } from './tones';

interface IconTileProps {
  icon: IconName;
  /** `outlined` suits a tile that lies on the page background instead of a card. */
  tone?: StatusTone | 'outlined';
}

const TILE_STYLES = {
  ...STATUS_STYLES,
  neutral: { ...STATUS_STYLES.neutral, contentTone: 'default' },
  outlined: { containerClass: 'border border-border bg-surface', contentTone: 'default' },
} as const;

export function IconTile({ icon, tone = 'neutral' }: IconTileProps) {
  const { containerClass, contentTone } = TILE_STYLES[tone];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-tile ${containerClass}`}>
      <Icon name={icon} tone={contentTone} />
    </View>
  );
}
