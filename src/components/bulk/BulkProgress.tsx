import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export interface BulkProgressProps {
  label: string;
  /** Absent for a task that reports no steps. */
  progress?: number;
  onStop?: () => void;
}

export function BulkProgress({ label, progress, onStop }: BulkProgressProps) {
  const { t } = useTranslation();
  return (
    <>
      <View className="min-h-button grow basis-32 justify-center gap-2">
        <Text variant="captionStrong">{label}</Text>
        {progress === undefined ? (
          <Skeleton>
            <SkeletonBlock className="h-1.5 rounded-full" />
          </Skeleton>
        ) : (
          <ProgressBar progress={progress} accessibilityLabel={label} />
        )}
      </View>
      {onStop && <Button isCompact variant="secondary" label={t('bulk.stop')} onPress={onStop} />}
    </>
  );
}
