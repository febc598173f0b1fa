import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { LeadingIcon } from './LeadingIcon';
import { Text } from './Text';
import { STATUS_STYLES, type StatusTone } from './tones';
import { Touchable } from './Touchable';
import type { LabeledAction } from './ui.types';

const TONE_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: StatusTone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Banner({ tone = 'info', icon, title, message, action, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const { containerClass, contentTone } = STATUS_STYLES[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-[18px] px-3.5 py-3 ${containerClass}`}
    >
      <LeadingIcon name={icon ?? TONE_ICONS[tone]} size={18} tone={contentTone} />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="captionStrong" tone={contentTone}>
            {title}
          </Text>
        )}
        <Text variant="caption" tone={contentTone}>
          {message}
        </Text>
        {action && (
          <Touchable
            className="-mb-3 -mt-1 min-h-touch-target justify-center self-start py-2.5"
            onPress={action.onPress}
          >
            <Text variant="captionStrong" tone={contentTone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View className="-my-3 -ml-2.5 -mr-3">
          <IconButton
            variant="plain"
            icon="close"
            tone={contentTone}
            accessibilityLabel={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}
