import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toEmailUrl, toPhoneUrl } from '@/services/contacts/contact-links';
import type { Contact } from '@/services/contacts/contact.types';

import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';
import { useDeviceContactsMutation } from './useDeviceContactsMutation';

export type ContactActions = ReturnType<typeof useContactActions>;

export function useContactActions(contact: Contact) {
  const { t } = useTranslation();
  const { contactService, platform } = useServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { id, phone, email } = contact;

  const editContact = () => navigation.navigate('ContactForm', { contactId: id });

  async function openUrl(url: string) {
    if (!(await platform.device.openUrl(url))) showToast(t('contacts.detail.noApp'));
  }

  const deviceSave = useDeviceContactsMutation(async () => {
    const isSavedAlready = contact.deviceContactId !== null;
    if (isSavedAlready && !(await confirm(t('contacts.device.saveAgain', { returnObjects: true }))))
      return;
    await contactService.saveToDevice(contact);
    showToast(t('contacts.device.saved'));
  });

  const deletion = useSaveMutation(async () => {
    const isConfirmed = await confirm({
      title: t('contacts.detail.deleteTitle'),
      message: t('contacts.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await contactService.deleteContact(id);
    navigation.goBack();
    showToast(t('contacts.detail.deleted'));
  });

  return {
    editContact,
    callContact: phone === null ? editContact : () => void openUrl(toPhoneUrl(phone)),
    emailContact: email === null ? editContact : () => void openUrl(toEmailUrl(email)),
    saveToDevice: deviceSave.startCall,
    isPermissionDenied: deviceSave.isDenied,
    deleteContact: () => deletion.mutate(),
  };
}
