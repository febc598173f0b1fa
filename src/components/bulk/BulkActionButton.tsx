import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';
import type { LabeledAction } from '../ui/ui.types';

interface BulkActionButtonProps extends LabeledAction {
  icon: IconName;
  tone?: Tone;
}

/** The label sits below the icon, so that four buttons fit the narrowest phone. */
export function BulkActionButton({ icon, label, tone, onPress }: BulkActionButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      className="min-h-button grow basis-12 items-center justify-center gap-0.5 rounded-control border border-border bg-surface py-1.5"
      onPress={onPress}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}
