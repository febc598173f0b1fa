import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/components/ui/useTheme';
import { useFormatters } from '@/hooks/useFormatters';
import type { FileProgress } from '@/store/import-progress';

export const PendingFileRow = memo(function PendingFileRow({ file }: { file: FileProgress }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { colors } = useTheme();
  const { fileName, isStarted, entryCount, finishedEntryCount } = file;
  const subtitle =
    entryCount > 0
      ? t('import.row.readingEntries', {
          finished: formatInteger(finishedEntryCount),
          total: formatInteger(entryCount),
        })
      : t(isStarted ? 'import.row.reading' : 'import.row.waiting');

  return (
    <ListRow
      leading={<IconTile icon="time-outline" />}
      title={fileName}
      titleLineCount={1}
      subtitle={subtitle}
      trailing={isStarted && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
    />
  );
});
