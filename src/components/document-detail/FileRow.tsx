import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { getFormatLabel } from '@/services/documents/format-label';
import type { DocumentSummary } from '@/services/documents/document.types';

import { FORMAT_ICONS } from './format-icons';

interface FileRowProps {
  document: DocumentSummary;
  onPress: () => void;
  /** Tells the user that `onPress` leaves the app for the system viewer. */
  isExternal?: boolean;
}

/** A document shown as the file that it is: its name, its format and its date. */
export function FileRow({ document, onPress, isExternal }: FileRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { format, signatureStatus } = document;
  const formatLabel = getFormatLabel(document, t);
  const detail =
    format === 'envelope' && signatureStatus !== 'none'
      ? t(`signature.badge.${signatureStatus}`)
      : formatDate(document.date);

  return (
    <ListRow
      leading={<IconTile icon={FORMAT_ICONS[format]} />}
      title={format === 'email' ? document.subtitle || document.title : document.fileName}
      titleLineCount={2}
      subtitle={isExternal ? t('documentDetail.file.openHint') : `${formatLabel} · ${detail}`}
      trailing={isExternal && <Icon name="open-outline" size={18} tone="secondary" />}
      hasChevron={!isExternal}
      onPress={onPress}
    />
  );
}
