import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

import { QueryBoundary } from '../ui/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

export function MailSummary() {
  const { t } = useTranslation();
  const { mailAccountService } = useServices();
  const query = useQuery({
    queryKey: ['synced-email-count'],
    queryFn: mailAccountService.countSyncedEmails,
  });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-36 rounded-sheet" />
    </Skeleton>
  );

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(count) => (
        <SummaryCard overline={t('mail.summary.overline')}>
          <Text variant="display">{t('mail.summary.emailCount', { count })}</Text>
          <Text variant="caption" tone="secondary">
            {t('mail.summary.note')}
          </Text>
        </SummaryCard>
      )}
    </QueryBoundary>
  );
}
