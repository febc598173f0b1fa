import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DocumentQuery } from '@/services/search/search.types';
import { clearSelection, toggleDocument, useSelectionStore } from '@/store/selection.store';

import { useIsPro } from '../pro/useProGate';
import { useBackPress } from '../useBackPress';
import { usePlatform } from '../useServices';

/** Multi-select for the screen that lists the results of `query`. */
export function useSelection({ text, filters }: DocumentQuery) {
  const navigation = useAppNavigation();
  const { device } = usePlatform();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const isSelecting = isFocused && selectedIds.size > 0;

  // A bulk action must never reach a document that the list no longer shows.
  const resultsKey = JSON.stringify([text, filters]);
  useEffect(() => (isFocused ? clearSelection : undefined), [isFocused, isPro, resultsKey]);

  useBackPress(isSelecting, clearSelection);

  const toggleSelection = useCallback(
    (documentId: number) => {
      if (!isPro) {
        navigation.navigate('Paywall');
        return;
      }
      device.playHaptic('selection');
      toggleDocument(documentId);
    },
    [device, isPro, navigation],
  );

  return { isSelecting, selectedIds, toggleSelection };
}
