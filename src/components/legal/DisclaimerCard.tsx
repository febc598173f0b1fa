import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/useServices';
import { toIsoDate } from '@/lib/dates';
import { DISCLAIMER_VERSION } from '@/services/legal/disclaimer';

import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

export function DisclaimerCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const acceptance = usePreference((preferences) => preferences.acceptedDisclaimer);
  const acceptanceText =
    acceptance?.version === DISCLAIMER_VERSION
      ? formatDate(toIsoDate(new Date(acceptance.acceptedAt)))
      : t('legal.notAccepted');

  return (
    <SummaryCard
      figures={[
        { label: t('legal.accepted'), value: acceptanceText },
        { label: t('legal.textVersion'), value: String(DISCLAIMER_VERSION) },
      ]}
    >
      <Text variant="heading" role="heading">
        {t('legal.disclaimer.title')}
      </Text>
      <Text>{t('legal.disclaimer.text')}</Text>
    </SummaryCard>
  );
}
