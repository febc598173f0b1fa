import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createOwnVatIdSchema } from '@/services/own-id/own-id.schema';

import { useDiscardGuard } from '../useDiscardGuard';
import { useSaveOwnVatId } from './useOwnVatId';

export function useOwnVatIdForm(savedVatId: string | null) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createOwnVatIdSchema(t)),
    defaultValues: { vatId: savedVatId ?? '' },
  });
  const { isDirty } = formState;
  const saving = useSaveOwnVatId(useDiscardGuard(isDirty));

  return {
    control,
    isDirty,
    // The form stays mounted during the closing transition, when a second press would go back again.
    isSaving: saving.isPending || saving.isSuccess,
    fillVatId: (vatId: string) =>
      setValue('vatId', vatId, { shouldDirty: true, shouldValidate: true }),
    saveVatId: () => void handleSubmit(({ vatId }) => saving.mutate(vatId || null))(),
  };
}
