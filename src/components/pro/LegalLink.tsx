import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { LabeledAction } from '../ui/ui.types';

export function LegalLink({ label, onPress }: LabeledAction) {
  return (
    <Touchable role="link" className="min-h-touch-target justify-center px-3" onPress={onPress}>
      <Text variant="captionStrong" tone="secondary" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
