import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { ContactError } from '@/services/contacts/contact.service';

/** A call to the phone's address book. A denied permission is a state; other failures are a toast. */
export function useDeviceContactsMutation(callDevice: () => Promise<void>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, error, isPending } = useMutation({
    mutationFn: callDevice,
    onError: (cause) => !(cause instanceof ContactError) && showToast(t('contacts.device.failed')),
  });
  return { startCall: () => !isPending && mutate(), isDenied: error instanceof ContactError };
}
