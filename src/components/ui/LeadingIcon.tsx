import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { typography } from '@/constants/design-tokens';

import { Icon } from './Icon';
import type { TextVariant } from './Text';
import { useTextLayout } from './useTextLayout';

interface LeadingIconProps extends ComponentProps<typeof Icon> {
  textVariant?: TextVariant;
}

/** An icon centred on the first line of the text beside it, at any text size. */
export function LeadingIcon({ textVariant = 'caption', ...iconProps }: LeadingIconProps) {
  const minHeight = typography[textVariant].lineHeight * useTextLayout().textScale;
  return (
    <View className="justify-center self-start" style={{ minHeight }}>
      <Icon {...iconProps} />
    </View>
  );
}
