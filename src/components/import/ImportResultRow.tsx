import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { RowContainer } from '@/components/ui/RowContainer';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { STATUS_STYLES, type StatusTone } from '@/components/ui/tones';
import { useTextLayout } from '@/components/ui/useTextLayout';
import type { ResultRow } from '@/hooks/import/import-rows';
import { describeResult } from '@/hooks/import/import-text';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportResult, ImportStatus } from '@/services/import/import.types';

import { FORMAT_ICONS } from '../document-detail/format-icons';
import { SIGNATURE_STYLES } from '../signature/signature-styles';

const STATUS_TONES: Record<ImportStatus, StatusTone> = {
  imported: 'success',
  duplicate: 'neutral',
  unsupported: 'warning',
  failed: 'danger',
  stopped: 'neutral',
};

/** By depth. Deeper rows keep the last indent, so that their text stays readable. */
const INDENT_CLASSES = ['', 'pl-3', 'pl-6'];

function getResultIcon({ status, format, reason }: ImportResult): IconName {
  if (status === 'failed' && format !== 'zip') return 'alert-circle-outline';
  return FORMAT_ICONS[reason === 'conflicting-copy' ? 'invoice-copy' : (format ?? 'file')];
}

function ResultNote({ icon, tone, text }: { icon: IconName; tone: StatusTone; text: string }) {
  const { contentTone } = STATUS_STYLES[tone];
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={14} tone={contentTone} />
      <Text variant="captionStrong" tone={contentTone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface ImportResultRowProps {
  row: ResultRow;
  onToggle: (key: string) => void;
  onOpen: (result: ImportResult) => void;
}

export function ImportResultRow({ row, onToggle, onOpen }: ImportResultRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { key, result, depth, isExpanded, containerNames } = row;
  const { fileName, status, signatureStatus } = result;
  // A container's text counts all its entries.
  const { description, entryAlert } = useMemo(
    () => describeResult(result, t, formatters),
    [result, t, formatters],
  );
  const canOpen = result.documentIds.length > 0 || result.envelopeId !== null;
  const openResult = canOpen ? () => onOpen(result) : undefined;
  const { isNarrow, isLargeText } = useTextLayout();
  const hasToggle = isExpanded !== null;
  const statusChip = (
    <StatusChip label={t(`import.statuses.${status}`)} tone={STATUS_TONES[status]} />
  );

  return (
    <RowContainer
      onPress={hasToggle ? () => onToggle(key) : openResult}
      testID="import-row"
      aria-expanded={isExpanded ?? undefined}
    >
      <View className={`self-start ${INDENT_CLASSES[Math.min(depth, INDENT_CLASSES.length - 1)]}`}>
        {depth === 0 ? (
          <IconTile icon={getResultIcon(result)} />
        ) : (
          <View className="w-7 items-center pt-px">
            <Icon name={getResultIcon(result)} tone="secondary" />
          </View>
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          {/* SdI file names differ only in their last characters. */}
          <Text
            variant="bodyStrong"
            numberOfLines={isLargeText ? undefined : 1}
            ellipsizeMode="middle"
            className="min-w-0 flex-1"
          >
            {fileName}
          </Text>
          {!isNarrow && statusChip}
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-x-2 gap-y-0.5">
            {!!description && (
              <Text variant="caption" tone="secondary" className="shrink">
                {description}
              </Text>
            )}
            {!!entryAlert && <ResultNote icon="alert-circle" tone="danger" text={entryAlert} />}
            {signatureStatus !== 'none' && (
              <ResultNote
                icon={SIGNATURE_STYLES[signatureStatus].icon}
                tone={SIGNATURE_STYLES[signatureStatus].tone}
                text={t(`signature.badge.${signatureStatus}`)}
              />
            )}
          </View>
          {hasToggle && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
          )}
        </View>
        {containerNames.length > 0 && (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {t('import.row.inside', { path: containerNames.join(' › ') })}
          </Text>
        )}
        {isNarrow && <View className="items-start pt-0.5">{statusChip}</View>}
      </View>
    </RowContainer>
  );
}
