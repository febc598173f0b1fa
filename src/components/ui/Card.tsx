import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Card({ className = '', children }: { className?: string; children: ReactNode }) {
  return (
    <View className={`rounded-card border border-border bg-surface p-4 ${className}`}>
      {children}
    </View>
  );
}
