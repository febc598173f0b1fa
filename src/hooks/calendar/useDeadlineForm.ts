import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { createDeadlineSchema } from '@/services/deadlines/deadline.schema';
import type { Deadline, DeadlineInput } from '@/services/deadlines/deadline.types';
import { isReminderUpcoming } from '@/services/deadlines/reminder-rules';
import { useCalendarStore } from '@/store/calendar.store';

import { useDiscardGuard } from '../useDiscardGuard';
import { useFormatters } from '../useFormatters';
import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';
import { useSystemSettingsAction } from '../useSystemSettingsAction';

export type DeadlineFormControl = ReturnType<typeof useDeadlineForm>['control'];

/** `deadline` is null for a new one. */
export function useDeadlineForm(initialInput: DeadlineInput, deadline: Deadline | null) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { deadlineService, reminderService, platform } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const settingsAction = useSystemSettingsAction();
  const isInstalment = Boolean(deadline?.instalment);
  const { title, date, amountCents, isReceivable, documentId, reminderMinutes } = initialInput;

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createDeadlineSchema(t, { isInstalment })),
    defaultValues: {
      title: title ?? '',
      date,
      amount: amountCents === null || isInstalment ? '' : formatAmountInput(amountCents),
      isReceivable,
      documentId,
      reminderMinutes,
    },
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  const saving = useSaveMutation(async (input: DeadlineInput) => {
    if (deadline) await deadlineService.updateDeadline(deadline.id, input);
    else await deadlineService.createDeadline(input);

    const needsReminder = !deadline?.isDone && isReminderUpcoming(input, platform.clock.getNow());
    if (needsReminder && !(await reminderService.requestPermission())) {
      showToast(t('calendar.reminders.savedWithoutPermission'), settingsAction);
    } else {
      showToast(t('calendar.form.saved'));
    }
    // The Calendar follows a new or moved deadline, so that the user sees the result.
    if (input.date !== deadline?.date) useCalendarStore.setState({ selectedDate: input.date });
    leaveForm();
  });

  const deletion = useSaveMutation(async (deadlineId: number) => {
    const isConfirmed = await confirm({
      title: t('calendar.form.deleteTitle'),
      message: t(`calendar.form.${isInstalment ? 'deleteInstalmentMessage' : 'deleteMessage'}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deadlineService.deleteDeadline(deadlineId);
    showToast(t('calendar.form.deleted'));
    leaveForm();
  });

  return {
    control,
    // The form stays mounted during the closing transition, when a second press would save a copy.
    isSaving: saving.isPending || saving.isSuccess,
    saveDeadline: () => void handleSubmit((input) => saving.mutate(input))(),
    deleteDeadline: deletion.mutate,
  };
}
