import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeReason } from '@/hooks/import/import-text';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useServices } from '@/hooks/useServices';
import { joinTexts } from '@/lib/text';
import type { MailFailure } from '@/services/mail/mail.types';

import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function MailFailureList({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openDocument = useOpenDocument();
  const { mailAccountService } = useServices();
  const { data: failures = [] } = useQuery({
    queryKey: ['mail-failures', accountId],
    queryFn: () => mailAccountService.listFailures(accountId),
  });
  const dismissal = useSaveMutation(mailAccountService.dismissFailures);
  const [newestFailure] = failures;
  if (!newestFailure) return null;

  const describeFailure = (reason: MailFailure['reason']) =>
    reason === 'server-refused'
      ? t('mail.failures.serverRefused')
      : describeReason(reason, t, formatters);

  return (
    <>
      <SectionHeader
        title={t('mail.failures.title', { count: newestFailure.totalCount })}
        action={{
          label: t('mail.failures.dismiss'),
          onPress: () => dismissal.mutate(failures.map(({ id }) => id)),
        }}
      />
      <ListGroup>
        {failures.map(({ id, subject, fileName, reason, documentId }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="alert-circle" tone="danger" />}
            title={subject ?? t('mail.failures.noSubject')}
            titleLineCount={2}
            subtitle={joinTexts([fileName, describeFailure(reason)], '\n')}
            hasChevron={documentId !== null}
            onPress={
              documentId === null
                ? undefined
                : () => openDocument({ id: documentId, format: 'email' })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
