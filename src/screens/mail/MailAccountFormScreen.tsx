import { useTranslation } from 'react-i18next';

import { MailAccountForm } from '@/components/mail/MailAccountForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMailAccounts } from '@/hooks/mail/useMailAccounts';
import type { ScreenProps } from '@/navigation/navigation.types';

export function MailAccountFormScreen({ navigation, route }: ScreenProps<'MailAccountForm'>) {
  const { t } = useTranslation();
  const accountId = route.params?.accountId;
  const query = useMailAccounts();
  const account = query.data?.find(({ id }) => id === accountId) ?? null;
  const goBack = () => navigation.goBack();
  const header = (
    <ScreenHeader
      overline={t('mail.overline')}
      title={t(accountId ? 'mail.form.editTitle' : 'mail.form.addTitle')}
      onBack={goBack}
    />
  );

  if (account || !accountId) return <MailAccountForm account={account} header={header} />;
  return (
    <Screen header={header}>
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {() => (
          <EmptyState
            icon="mail-outline"
            title={t('mail.account.notFound')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
