import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { SummaryFigure } from '@/components/ui/SummaryFigures';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportSummary } from '@/store/import-progress';

export function ImportSummaryCard({ counts, readCount, totalCount }: ImportSummary) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();

  const buildFigure = (category: 'imported' | 'duplicate' | 'problem', tone?: Tone) => ({
    label: t(`import.figures.${category}`),
    value: formatInteger(counts[category]),
    tone: counts[category] > 0 ? tone : undefined,
  });
  const figures: SummaryFigure[] = [
    buildFigure('imported'),
    buildFigure('duplicate'),
    buildFigure('problem', 'danger'),
  ];

  return (
    <SummaryCard overline={t('import.privacy')} figures={figures}>
      <Text variant="display" isTabular>
        {formatInteger(readCount)}
        <Text variant="heading" tone="secondary" isTabular maxFontSizeMultiplier={1.2}>
          {` ${t('import.ofTotal', { total: formatInteger(totalCount) })}`}
        </Text>
      </Text>
      <View className="pt-2">
        <ProgressBar progress={readCount / totalCount} accessibilityLabel={t('import.progress')} />
      </View>
    </SummaryCard>
  );
}
