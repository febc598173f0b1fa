import { useTranslation } from 'react-i18next';

import { useOpenFigures } from '@/hooks/documents/useOpenFigures';
import { useFormatters } from '@/hooks/useFormatters';
import { DEFAULT_CURRENCY } from '@/lib/money';
import type { OpenFigureName } from '@/services/search/open-figures';
import type { InvoiceSum } from '@/services/search/search.types';

import { Amount } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

/** Returns the amounts that are not zero, euros first; with nothing open, zero euros. */
function listOpenAmounts(sums: readonly InvoiceSum[]) {
  const [first = { currency: DEFAULT_CURRENCY, openCents: 0 }, ...others] = sums
    .filter(({ openCents }) => openCents !== 0)
    .sort(
      (a, b) => Number(b.currency === DEFAULT_CURRENCY) - Number(a.currency === DEFAULT_CURRENCY),
    );
  return [first, ...others] as const;
}

export function DocumentsSummary() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { query, openFigure, openOverview } = useOpenFigures();
  const figures = query.data;

  if (query.isError) {
    const retry = { label: t('common.tryAgain'), onPress: () => void query.refetch() };
    return <Banner tone="danger" message={t('documents.summary.loadFailed')} action={retry} />;
  }
  if (!figures) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-44 rounded-sheet" />
      </Skeleton>
    );
  }

  const formatAmount = ({ openCents, currency }: Pick<InvoiceSum, 'openCents' | 'currency'>) =>
    formatMoney(openCents, currency);

  const buildFigure = (name: OpenFigureName, tone: Tone) => {
    const amounts = listOpenAmounts(figures[name]);
    return {
      label: t(`documents.summary.${name}`),
      value: amounts.map(formatAmount).join('\n'),
      tone: amounts[0].openCents === 0 ? 'default' : tone,
      onPress: () => openFigure(name),
    } as const;
  };
  const toPayAmounts = listOpenAmounts(figures.toPay);
  const [toPay, ...otherCurrencies] = toPayAmounts;

  return (
    <SummaryCard
      figures={[
        buildFigure('overdue', 'danger'),
        buildFigure('dueSoon', 'warning'),
        buildFigure('toCollect', 'default'),
      ]}
    >
      <Touchable
        className="gap-1.5"
        accessibilityLabel={[t('documents.summary.toPay'), ...toPayAmounts.map(formatAmount)].join(
          ', ',
        )}
        onPress={() => openFigure('toPay')}
      >
        <Text variant="overline" tone="secondary" maxFontSizeMultiplier={1.4}>
          {t('documents.summary.toPay')}
        </Text>
        <Amount cents={toPay.openCents} currency={toPay.currency} />
        {otherCurrencies.map((amount) => (
          <Text key={amount.currency} variant="bodyStrong" tone="secondary" isTabular>
            {t('documents.summary.otherCurrency', { amount: formatAmount(amount) })}
          </Text>
        ))}
      </Touchable>
      <Touchable
        className="absolute -right-3 -top-4 min-h-touch-target flex-row items-center gap-0.5 px-2"
        onPress={openOverview}
      >
        <Text variant="captionStrong" tone="secondary" maxFontSizeMultiplier={1.4}>
          {t('documents.summary.overview')}
        </Text>
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </Touchable>
    </SummaryCard>
  );
}
