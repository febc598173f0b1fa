import { createArchiveStore } from './archive-store';

const NO_IDS: ReadonlySet<number> = new Set();

/** Multi-select is on while the set is not empty. */
export const useSelectionStore = createArchiveStore(() => ({ selectedIds: NO_IDS }));

export function selectDocuments(documentIds: Iterable<number>): void {
  useSelectionStore.setState({ selectedIds: new Set(documentIds) });
}

export function toggleDocument(documentId: number): void {
  const selectedIds = new Set(useSelectionStore.getState().selectedIds);
  if (!selectedIds.delete(documentId)) selectedIds.add(documentId);
  useSelectionStore.setState({ selectedIds });
}

export function clearSelection(): void {
  useSelectionStore.setState({ selectedIds: NO_IDS });
}
