import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import type { PickedContact } from '@/platform/device-contacts';
import { createContactSchema } from '@/services/contacts/contact.schema';
import { ContactError } from '@/services/contacts/contact.service';
import type { ContactInput, ContactSummary } from '@/services/contacts/contact.types';

import { useDiscardGuard } from '../useDiscardGuard';
import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';
import { useDeviceContactsMutation } from './useDeviceContactsMutation';

/** The picked device contact's values for one field. */
interface FieldChoice {
  field: 'phone' | 'email';
  values: string[];
}

const TYPED_BY_USER = { shouldDirty: true, shouldValidate: true };

/** `contact` is null for a new one. */
export function useContactForm(contact: ContactSummary | null) {
  const { t } = useTranslation();
  const { contactService } = useServices();
  const showToast = useToast();
  const [openChoices, setOpenChoices] = useState<FieldChoice[]>([]);
  const hasDocuments = (contact?.balances.length ?? 0) > 0;

  const { control, formState, handleSubmit, getValues, setValue, setError } = useForm({
    resolver: zodResolver(createContactSchema(t, { hasDocuments })),
    defaultValues: {
      name: contact?.name ?? '',
      vatId: contact?.vatId ?? '',
      taxCode: contact?.taxCode ?? '',
      address: contact?.address ?? '',
      email: contact?.email ?? '',
      phone: contact?.phone ?? '',
    },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  function applyPickedContact({ name, phones, emails }: PickedContact) {
    if (getValues('name') === '') setValue('name', name, TYPED_BY_USER);
    const choices: FieldChoice[] = [
      { field: 'phone', values: phones },
      { field: 'email', values: emails },
    ];
    for (const { field, values } of choices) {
      if (values[0] !== undefined) setValue(field, values[0], TYPED_BY_USER);
    }
    setOpenChoices(choices.filter(({ values }) => values.length > 1));
    if (phones.length + emails.length === 0) showToast(t('contacts.device.nothingToPick'));
  }

  const devicePick = useDeviceContactsMutation(async () => {
    const pickedContact = await contactService.pickDeviceContact();
    if (pickedContact) applyPickedContact(pickedContact);
  });

  /** Resolves whether the contact was saved. */
  const saving = useSaveMutation(async (input: ContactInput) => {
    try {
      await (contact
        ? contactService.updateContact(contact.id, input)
        : contactService.createContact(input));
    } catch (error) {
      if (!(error instanceof ContactError)) throw error;
      setError(input.vatId === null ? 'taxCode' : 'vatId', {
        message: t('contacts.form.errors.exists'),
      });
      return false;
    }
    showToast(t('contacts.form.saved'));
    leaveForm();
    return true;
  });

  return {
    control,
    hasDocuments,
    openChoices,
    closeChoices: () => setOpenChoices([]),
    pickFromDevice: devicePick.startCall,
    isPermissionDenied: devicePick.isDenied,
    // The form stays mounted during the closing transition, when a second press would save a copy.
    isSaving: saving.isPending || saving.data === true,
    saveContact: () => void handleSubmit((input) => saving.mutate(input))(),
  };
}

export type ContactFormState = ReturnType<typeof useContactForm>;
