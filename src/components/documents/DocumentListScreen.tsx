import type { ReactNode } from 'react';

import { useSelection } from '@/hooks/bulk/useSelection';

import { BulkActionBar } from '../bulk/BulkActionBar';
import { SelectionHeader } from '../bulk/SelectionHeader';
import { Screen } from '../ui/Screen';
import { DocumentList, type DocumentListProps } from './DocumentList';

interface DocumentListScreenProps extends Omit<DocumentListProps, 'selection'> {
  screenHeader: ReactNode;
}

/** A screen of documents, whose header and footer turn into the controls of multi-select. */
export function DocumentListScreen({ screenHeader, ...listProps }: DocumentListScreenProps) {
  const selection = useSelection(listProps.query);
  return (
    <Screen
      isScrollable={false}
      header={selection.isSelecting ? <SelectionHeader query={listProps.query} /> : screenHeader}
      footer={selection.isSelecting ? <BulkActionBar /> : undefined}
    >
      <DocumentList {...listProps} selection={selection} />
    </Screen>
  );
}
