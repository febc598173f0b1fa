import { useCallback, useMemo, useState } from 'react';

import { listImportedInvoiceIds } from '@/services/import/imported-invoice-ids';
import { listResults, summarizeImport } from '@/store/import-progress';
import { isImportActive, useImportStore } from '@/store/import.store';

import { buildImportRows, type ImportFilter } from './import-rows';

export function useImportList() {
  const files = useImportStore((state) => state.files);
  const isActive = useImportStore(isImportActive);
  const [filter, setFilter] = useState<ImportFilter>('all');
  const [expandedKeys, setExpandedKeys] = useState<ReadonlySet<string>>(new Set());

  const toggleRow = useCallback((key: string) => {
    setExpandedKeys((previousKeys) => {
      const keys = new Set(previousKeys);
      if (!keys.delete(key)) keys.add(key);
      return keys;
    });
  }, []);

  return {
    isActive,
    filter,
    setFilter,
    toggleRow,
    summary: useMemo(() => summarizeImport(files), [files]),
    rows: useMemo(
      () => buildImportRows(files, filter, expandedKeys),
      [files, filter, expandedKeys],
    ),
    invoiceIds: useMemo(
      () => (isActive ? [] : listImportedInvoiceIds(listResults(files))),
      [files, isActive],
    ),
  };
}
