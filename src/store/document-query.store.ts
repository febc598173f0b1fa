import type { DocumentCriteria, DocumentSort } from '@/services/search/search.types';

import { createArchiveStore } from './archive-store';

interface DocumentQueryState extends DocumentCriteria {
  /** Null until the user chooses a sort, which means the default one. */
  sort: DocumentSort | null;
}

export const useDocumentQueryStore = createArchiveStore<DocumentQueryState>(() => ({
  text: '',
  filters: {},
  sort: null,
}));

export function changeDocumentQuery(changes: Partial<DocumentQueryState>): void {
  useDocumentQueryStore.setState(changes);
}
