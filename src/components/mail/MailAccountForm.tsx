import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useMailAccountForm } from '@/hooks/mail/useMailAccountForm';
import { hasStoredPassword } from '@/services/mail/mail-account.schema';
import type { ConnectionTestResult, MailAccount } from '@/services/mail/mail.types';

import { Banner } from '../ui/Banner';
import { BottomActionBar } from '../ui/BottomActionBar';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { MailAccountFields } from './MailAccountFields';
import { MailErrorBanner } from './MailErrorBanner';

function TestResultBanner({ result }: { result: ConnectionTestResult }) {
  const { t } = useTranslation();
  if ('error' in result) return <MailErrorBanner error={result.error} />;
  return (
    <Banner
      tone="success"
      title={t('mail.form.testSucceeded')}
      message={t('mail.form.messageCount', { count: result.messageCount })}
    />
  );
}

interface MailAccountFormProps {
  /** Null for a new account. */
  account: MailAccount | null;
  header: ReactNode;
}

export function MailAccountForm({ account, header }: MailAccountFormProps) {
  const { t } = useTranslation();
  const { form, testResult, isTesting, isSaving, testConnection, saveAccount } =
    useMailAccountForm(account);

  // The result sits beside its button, so that it is visible at any scroll position.
  const footer = (
    <BottomActionBar>
      {testResult && (
        <ScrollView className="max-h-56" aria-live="polite">
          <TestResultBanner result={testResult} />
        </ScrollView>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          isFlexible
          variant="secondary"
          label={t('mail.form.test')}
          isLoading={isTesting}
          onPress={testConnection}
        />
        <Button isFlexible label={t('common.save')} isLoading={isSaving} onPress={saveAccount} />
      </View>
    </BottomActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <MailAccountFields form={form} hasStoredPassword={hasStoredPassword(account)} />
    </Screen>
  );
}
