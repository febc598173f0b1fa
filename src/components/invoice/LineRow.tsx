import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { joinTexts } from '@/lib/text';
import type { InvoiceLine } from '@/parsers/fatturapa/fatturapa.types';
import { buildLineView } from '@/services/invoices/invoice-view';

import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';

export function LineRow({ line, currency }: { line: InvoiceLine; currency: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useTextLayout();
  const view = buildLineView(line, currency, t, useFormatters());
  const price = joinTexts([view.quantity, view.unitPrice], ' × ');

  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap gap-x-4">
        <Text className={`shrink grow ${isLargeText ? '' : 'basis-32'}`}>{view.description}</Text>
        <Text variant="bodyStrong" isTabular className="shrink">
          {view.total}
        </Text>
      </View>
      <Text variant="caption" tone="secondary">
        {joinTexts([price, view.adjustments, view.vat])}
      </Text>
    </View>
  );
}
