import { useTranslation } from 'react-i18next';

import { useSavedSearches } from '@/hooks/documents/useSavedSearches';

import { PromptDialog } from '../ui/PromptDialog';

const MAX_NAME_LENGTH = 60;

interface SearchNameDialogProps {
  title: string;
  initialName: string;
  /** The search being renamed. */
  searchId?: number;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function SearchNameDialog({ initialName, searchId, ...dialogProps }: SearchNameDialogProps) {
  const { t } = useTranslation();
  const { validateName } = useSavedSearches();
  return (
    <PromptDialog
      {...dialogProps}
      isOpen
      label={t('documents.saved.name')}
      initialValue={initialName.slice(0, MAX_NAME_LENGTH)}
      maxLength={MAX_NAME_LENGTH}
      validate={(name) => validateName(name, searchId)}
    />
  );
}
