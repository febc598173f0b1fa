import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import type { DocumentDetail } from '@/hooks/document-detail/useDocumentDetail';
import { useExportActions } from '@/hooks/exports/useExportActions';
import { useViewFile } from '@/hooks/exports/useViewFile';

/** A signed file is opened as the file inside its envelope. */
function findViewableFile({ document, contents }: DocumentDetail) {
  const file = document.format === 'envelope' ? contents.documents[0] : document;
  return file?.format === 'file' ? file : null;
}

export function DetailActionBar({ detail }: { detail: DocumentDetail }) {
  const { t } = useTranslation();
  const { actions, isExporting } = useExportActions(detail.document.id);
  const viewFile = useViewFile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const viewableFile = findViewableFile(detail);

  return (
    <>
      <BottomActionBar direction="row">
        <Button
          isFlexible
          variant={viewableFile ? 'secondary' : 'primary'}
          icon="share-outline"
          label={t('common.share')}
          isLoading={isExporting}
          onPress={() => setIsSheetOpen(true)}
        />
        {viewableFile && (
          <Button
            isFlexible
            icon="open-outline"
            label={t('documentDetail.file.open')}
            onPress={() => viewFile(viewableFile.id)}
          />
        )}
      </BottomActionBar>
      <ActionSheet
        title={t('common.share')}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
