import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField, type TextFieldProps } from './TextField';

interface PromptFormProps extends Pick<
  TextFieldProps,
  | 'label'
  | 'helper'
  | 'placeholder'
  | 'isPassword'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'maxLength'
> {
  title: string;
  message?: string;
  initialValue?: string;
  submitLabel?: string;
  /** Returns the error to show, or undefined for valid text. */
  validate?: (text: string) => string | undefined;
  /** The dialog closes once this settles successfully. After a rejection it keeps the text. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

function PromptForm({
  title,
  message,
  initialValue = '',
  submitLabel,
  validate,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  const submitText = async () => {
    const validationError = validate?.(text);
    setError(validationError);
    if (validationError || isSubmitting) return;
    setIsSubmitting(true);
    try {
      await onSubmit(text);
      onClose();
    } catch {
      setError(t('common.saveFailed'));
      setIsSubmitting(false);
    }
  };

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onClose}
      actions={
        <>
          <Button isFlexible variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            isFlexible
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            onPress={() => void submitText()}
          />
        </>
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={() => void submitText()}
      />
    </Dialog>
  );
}

// The text state lives inside the portal: a value that arrives through it lags and moves the caret.
export function PromptDialog({ isOpen, ...formProps }: PromptFormProps & { isOpen: boolean }) {
  if (!isOpen) return null;
  return (
    <Portal>
      <PromptForm {...formProps} />
    </Portal>
  );
}
