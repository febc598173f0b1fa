import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DeadlineFormControl } from '@/hooks/calendar/useDeadlineForm';
import { useLinkedDocument } from '@/hooks/calendar/useLinkedDocument';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { joinTexts } from '@/lib/text';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';
import { DocumentPickerSheet } from './DocumentPickerSheet';

export function LinkedDocumentField({ control }: { control: DeadlineFormControl }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'documentId' });
  const document = useLinkedDocument(field.value);
  const openDocument = useOpenDocument();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('calendar.form.document')}
        icon="search"
        value={document && joinTexts([document.title, document.subtitle])}
        placeholder={t('calendar.form.chooseDocument')}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {document && (
        <ListGroup>
          <ListRow
            icon="document-text-outline"
            title={t('calendar.form.openDocument')}
            hasChevron
            onPress={() => openDocument(document)}
          />
        </ListGroup>
      )}
      <DocumentPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={field.onChange}
      />
    </>
  );
}
