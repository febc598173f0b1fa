import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextLayout } from '@/components/ui/useTextLayout';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { DocumentSummary } from '@/services/documents/document.types';
import type { DocumentHighlights } from '@/services/search/search.types';

import { CheckMark } from '../ui/CheckMark';
import { HighlightedText } from '../ui/HighlightedText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { RowContainer } from '../ui/RowContainer';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import {
  getDocumentIcon,
  getDocumentStatus,
  getDocumentTypeLabel,
  getNumberTitle,
  SIGNATURE_BADGES,
} from './document-row-view';

interface DocumentRowProps {
  document: DocumentSummary & { highlights?: DocumentHighlights };
  onPress: () => void;
  onLongPress?: () => void;
  /** Undefined unless the list is in multi-select. */
  isSelected?: boolean;
  /** Leads with the invoice number, for a list of one counterparty. */
  isCounterpartyHidden?: boolean;
  /** `short` omits the year, for a row under a month header. */
  dateStyle?: 'full' | 'short' | 'due';
}

export function DocumentRow({
  document,
  onPress,
  onLongPress,
  isSelected,
  isCounterpartyHidden,
  dateStyle = 'full',
}: DocumentRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatShortDate, formatMoney } = useFormatters();
  // With little room, the amount and the status have a line of their own.
  const { isNarrow: isStacked, isLargeText } = useTextLayout();
  const { highlights, totalCents, currency, date, dueDate, signatureStatus } = document;

  const title = isCounterpartyHidden ? getNumberTitle(document, t) : document.title;
  const subtitle = isCounterpartyHidden ? '' : document.subtitle;
  const amount = totalCents === null ? '' : formatMoney(totalCents, currency ?? undefined);
  const status = getDocumentStatus(document, useToday(), t);
  const badge = SIGNATURE_BADGES[signatureStatus];
  const dateLabel =
    dateStyle === 'due' && dueDate
      ? t('documents.row.due', { date: formatShortDate(dueDate) })
      : (dateStyle === 'short' ? formatShortDate : formatDate)(date);

  const accessibilityLabel = [
    isCounterpartyHidden ? document.subtitle : title,
    getDocumentTypeLabel(document, t),
    subtitle,
    dateLabel,
    amount,
    status?.label,
    badge && t(`documents.signature.${signatureStatus}`),
    highlights?.excerpt?.text,
  ]
    .filter(Boolean)
    .join(', ');

  const amountText = !!amount && (
    <HighlightedText
      variant="bodyStrong"
      isTabular
      text={amount}
      ranges={highlights?.isTotalMatched ? [{ start: 0, end: amount.length }] : []}
    />
  );
  const statusChip = status && <StatusChip {...status} />;

  return (
    <RowContainer
      testID="document-row"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {isSelected === undefined ? (
        <View className="self-start pt-0.5">
          <IconTile icon={getDocumentIcon(document)} />
        </View>
      ) : (
        <View className="w-10 items-center">
          <CheckMark isChecked={isSelected} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <HighlightedText
            variant="bodyStrong"
            numberOfLines={isStacked || isCounterpartyHidden ? 2 : 1}
            className="shrink grow basis-24"
            text={title}
            ranges={highlights?.title ?? []}
          />
          {!isStacked && amountText}
        </View>
        <View className="flex-row items-center gap-x-2">
          <View
            className={`min-h-[22px] flex-1 flex-row items-center gap-x-1 ${isLargeText ? 'flex-wrap' : ''}`}
          >
            {!!subtitle && (
              <View className="shrink flex-row gap-x-1">
                <HighlightedText
                  variant="caption"
                  tone="secondary"
                  numberOfLines={1}
                  className="shrink"
                  text={subtitle}
                  ranges={highlights?.subtitle ?? []}
                />
                <Text variant="caption" tone="secondary">
                  ·
                </Text>
              </View>
            )}
            <Text variant="caption" tone="secondary" className="shrink-0">
              {dateLabel}
            </Text>
            {badge && <Icon {...badge} size={14} />}
          </View>
          {!isStacked && statusChip}
        </View>
        {isStacked && (!!amount || !!status) && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            {amountText}
            {statusChip}
          </View>
        )}
        {highlights?.excerpt && (
          <HighlightedText
            variant="caption"
            tone="secondary"
            numberOfLines={isStacked ? 3 : 2}
            {...highlights.excerpt}
          />
        )}
      </View>
    </RowContainer>
  );
}
