import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LeadingIcon } from './LeadingIcon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  helper?: string;
  /** Shares the width of a row equally with its siblings. */
  isFlexible?: boolean;
}

/** The label above a control, and its error or helper text below. */
export function Field({
  label,
  error,
  helper,
  isFlexible,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${isFlexible ? 'flex-1' : ''}`}>
      <Text variant="captionStrong" tone="secondary" className="px-1">
        {label}
      </Text>
      {children}
      {!!error && (
        <View role="alert" aria-live="polite" className="flex-row gap-1 px-1">
          <LeadingIcon name="alert-circle" size={16} tone="danger" />
          <Text variant="caption" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {!error && !!helper && (
        <Text variant="caption" tone="secondary" className="px-1">
          {helper}
        </Text>
      )}
    </View>
  );
}
