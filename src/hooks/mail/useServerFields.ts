import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import type { MailAccountValues } from '@/services/mail/mail-account.schema';
import { IMAP_PLAIN_PORT, IMAP_TLS_PORT, type PecProvider } from '@/services/mail/mail-providers';

const AS_USER_INPUT = { shouldDirty: true };

const getStandardPort = (isTlsEnabled: boolean) =>
  String(isTlsEnabled ? IMAP_TLS_PORT : IMAP_PLAIN_PORT);

/** The fields that change together: provider, PEC, TLS and port. */
export function useServerFields(form: UseFormReturn<MailAccountValues>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control, getValues, setValue, clearErrors } = form;
  const [host, isPec, isTlsEnabled] = useWatch({
    control,
    name: ['host', 'isPec', 'isTlsEnabled'],
  });

  function setTls(isEnabled: boolean) {
    setValue('isTlsEnabled', isEnabled, AS_USER_INPUT);
    if (getValues('port') === getStandardPort(!isEnabled)) {
      setValue('port', getStandardPort(isEnabled), AS_USER_INPUT);
    }
  }

  function setPec(isEnabled: boolean) {
    setValue('isPec', isEnabled, AS_USER_INPUT);
    if (isEnabled) setTls(true);
  }

  async function confirmDisablingTls() {
    const isConfirmed = await confirm({
      title: t('mail.form.tlsConfirmation.title'),
      message: t('mail.form.tlsConfirmation.message'),
      confirmLabel: t('mail.form.tlsConfirmation.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) setTls(false);
  }

  return {
    host,
    isPec,
    isTlsEnabled,
    setPec,
    requestTls: (isEnabled: boolean) => (isEnabled ? setTls(true) : void confirmDisablingTls()),
    selectProvider: (provider: PecProvider) => {
      setPec(true);
      setValue('host', provider.host, AS_USER_INPUT);
      setValue('port', getStandardPort(true), AS_USER_INPUT);
      clearErrors(['host', 'port']);
    },
  };
}
