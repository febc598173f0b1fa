import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { MailAccountCard } from '@/components/mail/MailAccountCard';
import { MailFailureList } from '@/components/mail/MailFailureList';
import { MailSummary } from '@/components/mail/MailSummary';
import { Banner } from '@/components/ui/Banner';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useMailAccounts } from '@/hooks/mail/useMailAccounts';
import { useProGate } from '@/hooks/pro/useProGate';
import type { ScreenProps } from '@/navigation/navigation.types';

export function MailAccountsScreen({ navigation }: ScreenProps<'MailAccounts'>) {
  const { t } = useTranslation();
  const { isPro, withPro } = useProGate();
  const query = useMailAccounts();
  const addAccount = () => withPro(() => navigation.navigate('MailAccountForm'));

  const header = (
    <ScreenHeader
      overline={t('mail.overline')}
      title={t('mail.title')}
      onBack={() => navigation.goBack()}
      action={
        !!query.data?.length && (
          <IconButton icon="add" accessibilityLabel={t('mail.addAccount')} onPress={addAccount} />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      {!isPro && (
        <Banner
          icon="lock-closed"
          title={t('mail.locked.title')}
          message={t('mail.locked.message')}
          action={{ label: t('mail.locked.action'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(accounts) =>
          accounts.length === 0 ? (
            <EmptyState
              icon="mail-unread-outline"
              title={t('mail.empty.title')}
              message={t('mail.empty.message')}
              action={{ label: t('mail.addAccount'), icon: 'add', onPress: addAccount }}
            />
          ) : (
            <>
              <MailSummary />
              {accounts.map((account) => (
                <Fragment key={account.id}>
                  <MailAccountCard account={account} />
                  <MailFailureList accountId={account.id} />
                </Fragment>
              ))}
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
