import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeadlineForm } from '@/hooks/calendar/useDeadlineForm';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Deadline, DeadlineInput } from '@/services/deadlines/deadline.types';

import { BottomActionBar } from '../ui/BottomActionBar';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AmountFields } from './AmountFields';
import { DeadlineSummary } from './DeadlineSummary';
import { LinkedDocumentField } from './LinkedDocumentField';
import { ReminderField } from './ReminderField';

interface DeadlineFormProps {
  title: string;
  initialInput: DeadlineInput;
  /** Null for a new deadline. */
  deadline: Deadline | null;
}

export function DeadlineForm({ title, initialInput, deadline }: DeadlineFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, isSaving, saveDeadline, deleteDeadline } = useDeadlineForm(
    initialInput,
    deadline,
  );
  const date = useController({ control, name: 'date' });
  const instalment = deadline?.instalment;

  const deleteButton = deadline && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      accessibilityLabel={t('calendar.form.delete')}
      onPress={() => deleteDeadline(deadline.id)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={navigation.goBack} action={deleteButton} />}
      footer={
        <BottomActionBar>
          <Button label={t('common.save')} isLoading={isSaving} onPress={saveDeadline} />
        </BottomActionBar>
      }
    >
      {deadline && <DeadlineSummary deadline={deadline} />}
      <FormTextField
        control={control}
        name="title"
        label={t('calendar.form.title')}
        placeholder={instalment?.counterpartyName ?? t('calendar.form.titlePlaceholder')}
      />
      <DateField
        label={t('calendar.form.date')}
        value={date.field.value}
        error={date.fieldState.error?.message}
        helper={instalment && date.fieldState.isDirty ? t('calendar.form.movedDate') : undefined}
        onChange={date.field.onChange}
      />
      {!instalment && <AmountFields control={control} />}
      <ReminderField control={control} isDone={deadline?.isDone ?? false} />
      {!instalment && <LinkedDocumentField control={control} />}
    </Screen>
  );
}
