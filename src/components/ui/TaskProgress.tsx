import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Text } from './Text';

export interface TaskProgressProps {
  label: string;
  /** Absent for a task that reports no steps. */
  progress?: number;
  onStop?: () => void;
}

/** The content of a row BottomActionBar while a long task runs. */
export function TaskProgress({ label, progress, onStop }: TaskProgressProps) {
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
      {onStop && <Button isCompact variant="secondary" label={t('common.stop')} onPress={onStop} />}
    </>
  );
}
