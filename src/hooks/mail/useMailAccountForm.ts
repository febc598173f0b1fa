import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  createMailAccountSchema,
  toAccountValues,
  type MailAccountValues,
} from '@/services/mail/mail-account.schema';
import type { MailAccount } from '@/services/mail/mail.types';

import { useProGate } from '../pro/useProGate';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';

export function useMailAccountForm(account: MailAccount | null) {
  const { t } = useTranslation();
  const { withPro } = useProGate();
  const { mailAccountService, mailSyncService } = useServices();
  const accountId = account?.id ?? null;

  const form = useForm({
    defaultValues: toAccountValues(account),
    resolver: zodResolver(
      createMailAccountSchema(account, (code) => t(`mail.form.errors.${code}`)),
    ),
  });
  const leaveForm = useDiscardGuard(form.formState.isDirty);

  const test = useMutation({
    mutationFn: (values: MailAccountValues) => mailAccountService.testConnection(accountId, values),
  });
  // A result describes the values that were tested, so any edit withdraws it.
  const { reset: resetTest } = test;
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: resetTest }),
    [subscribe, resetTest],
  );

  // On a small screen the result and the keyboard together would cover the fields.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', resetTest);
    return () => subscription.remove();
  }, [resetTest]);

  const save = useSaveMutation(
    (values: MailAccountValues) => mailAccountService.saveAccount(accountId, values),
    (savedId) => {
      leaveForm();
      // If the sync cannot start now, it starts when the app next opens.
      mailSyncService.restartSync(savedId).catch(() => undefined);
    },
  );

  const submitWith = (submit: (values: MailAccountValues) => void) => () => {
    Keyboard.dismiss();
    withPro(() => void form.handleSubmit((values) => submit(values))());
  };

  return {
    form,
    testResult: test.data,
    isTesting: test.isPending,
    // The form stays mounted during the closing transition, when a second press would save a copy.
    isSaving: save.isPending || save.isSuccess,
    testConnection: submitWith(test.mutate),
    saveAccount: submitWith(save.mutate),
  };
}
