import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { LabeledAction } from './ui.types';

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: LabeledAction & { icon?: IconName };
  secondaryAction?: LabeledAction;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-page py-10">
      {illustration}
      {icon && (
        <View className="h-16 w-16 items-center justify-center rounded-card border border-border bg-surface">
          <Icon name={icon} size={28} />
        </View>
      )}
      <View className="max-w-80 gap-2">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View className="min-w-36 max-w-full gap-1 pt-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
