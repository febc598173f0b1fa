import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { MailAccount } from '@/services/mail/mail.types';

import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';

export function useMailAccountActions({ id, settings }: MailAccount) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { mailAccountService } = useServices();
  const name = settings.label || settings.username;

  const autoImportUpdate = useSaveMutation((isEnabled: boolean) =>
    mailAccountService.setAutoImport(id, isEnabled),
  );
  const deletion = useSaveMutation(
    () => mailAccountService.deleteAccount(id),
    () => showToast(t('mail.account.deleted')),
  );

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('mail.account.deleteTitle', { name }),
      message: t('mail.account.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    name,
    editAccount: () => navigation.navigate('MailAccountForm', { accountId: id }),
    deleteAccount: () => void confirmDeletion(),
    setAutoImport: autoImportUpdate.mutate,
  };
}
