import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ProBadge } from './ProBadge';
import { RowContainer, type RowContainerProps } from './RowContainer';
import { Text } from './Text';
import { useTextLayout } from './useTextLayout';

export interface ListRowProps extends Omit<RowContainerProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Limits the lines of the title, which otherwise wraps. */
  titleLineCount?: number;
  icon?: IconName;
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as the current value of a setting. */
  value?: string;
  /** A formatted amount at the end of the row. It is never truncated. */
  amount?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isProLocked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleLineCount,
  icon,
  leading,
  value,
  amount,
  trailing,
  hasChevron,
  isDestructive,
  isProLocked,
  ...containerProps
}: ListRowProps) {
  const tone = isDestructive ? 'danger' : 'default';
  const { isLargeText } = useTextLayout();
  const isTitleShrinkable = !isLargeText && (!value || !!subtitle);

  return (
    <RowContainer {...containerProps}>
      {icon && <Icon name={icon} tone={tone} />}
      {leading}
      {/* A value or badge moves below the title when both do not fit on one line. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
        <View className={`shrink grow gap-0.5 ${isTitleShrinkable ? 'basis-28' : ''}`}>
          <Text variant="bodyStrong" tone={tone} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text tone="secondary" className="shrink">
            {value}
          </Text>
        )}
        {!!amount && (
          <Text variant="bodyStrong" isTabular className="shrink">
            {amount}
          </Text>
        )}
        {isProLocked && <ProBadge />}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </RowContainer>
  );
}
