import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Overline } from './Overline';
import { Text } from './Text';
import type { LabeledAction } from './ui.types';
import { useBottomInset } from './useBottomInset';

export interface SheetContentProps {
  title: string;
  overline?: string;
  action?: LabeledAction;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The sheet takes the height of its scroll content. The header therefore sticks inside the scroll
 * view, and the footer overlays padding of its own height.
 */
export function SheetContent({ title, overline, action, footer, children }: SheetContentProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1">
      <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
        <View>
          <View className="min-h-touch-target flex-row items-center gap-3 bg-background px-page pb-2">
            <View className="flex-1 gap-0.5">
              {!!overline && (
                <Overline numberOfLines={2} maxFontSizeMultiplier={1.4}>
                  {overline}
                </Overline>
              )}
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
            </View>
            {action && (
              <View className="-mr-3 max-w-[50%]">
                <Button variant="text" label={action.label} onPress={action.onPress} />
              </View>
            )}
          </View>
        </View>
        <View
          className="gap-3 px-page pt-1"
          style={{ paddingBottom: footer ? footerHeight + 4 : bottomInset }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          className="absolute bottom-0 left-0 right-0 gap-2.5 bg-background px-page pt-3"
          style={{ paddingBottom: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
