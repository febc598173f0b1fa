import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export interface BulkProgressProps {
  label: string;
  progress: number;
  onStop?: () => void;
}

export function BulkProgress({ label, progress, onStop }: BulkProgressProps) {
  const { t } = useTranslation();
  return (
    <>
      <View className="min-h-button grow basis-32 justify-center gap-2">
        <Text variant="captionStrong" isTabular>
          {label}
        </Text>
        <ProgressBar progress={progress} accessibilityLabel={label} />
      </View>
      {onStop && <Button isCompact variant="secondary" label={t('bulk.stop')} onPress={onStop} />}
    </>
  );
}
