import { View } from 'react-native';

import type { AmountRow } from '@/services/invoices/amounts-view';

import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';

export function TotalRows({ rows }: { rows: readonly AmountRow[] }) {
  const { isLargeText } = useTextLayout();
  return (
    <View className="gap-2 p-4">
      {rows.map(({ label, note, value, isEmphasized }, index) => {
        const textProps = isEmphasized
          ? ({ variant: 'subheading' } as const)
          : ({ variant: 'caption', tone: 'secondary' } as const);
        return (
          <View key={index} accessible className="flex-row flex-wrap gap-x-4">
            <View className={`shrink grow ${isLargeText ? '' : 'basis-24'}`}>
              <Text {...textProps}>{label}</Text>
              {!!note && <Text {...textProps}>{note}</Text>}
            </View>
            <Text {...textProps} isTabular className="shrink">
              {value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
