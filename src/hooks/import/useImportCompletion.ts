import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_OVERDUE_COUNT } from '@/components/bulk/MarkPaidUpToRow';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { toIsoDate } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ImportResult } from '@/services/import/import.types';
import { listImportedInvoiceIds } from '@/services/import/imported-invoice-ids';
import { listResults, summarizeImport, type ImportCounts } from '@/store/import-progress';
import { stopImport, useImportStore } from '@/store/import.store';

import { useFormatters } from '../useFormatters';
import { getDocumentRoute } from '../useOpenDocument';
import { useServices } from '../useServices';
import { getImportDestination } from './import-destination';
import { describeCounts } from './import-text';
import { useShowImport } from './useImportFiles';

/** Moves on from the Import screen when an import ends, or reports it to a user who has left. */
export function useImportCompletion(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const { bulkService, platform } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const showImport = useShowImport();

  function findFocusedImportRoute() {
    const { routes, index } = navigation.getState();
    return routes[index]?.name === 'Import' ? routes[index] : undefined;
  }

  async function hasManyOverdueInvoices(results: readonly ImportResult[]) {
    const today = toIsoDate(platform.clock.getNow());
    const invoiceIds = listImportedInvoiceIds(results);
    // The count only decides on an offer, so its failure must not hold up the navigation.
    return (await bulkService.countOverdue(invoiceIds, today).catch(() => 0)) >= MIN_OVERDUE_COUNT;
  }

  async function announceCounts(counts: ImportCounts) {
    const message = describeCounts(counts, t, formatters);
    if (counts.problem + counts.warning === 0) {
      if (message) showToast(message, { label: t('import.details'), onPress: showImport });
      return;
    }
    // A toast can pass unseen, and the user must learn that a file is not in the archive.
    const isConfirmed = await confirm({
      title: t('import.finishedTitle'),
      message,
      confirmLabel: t('import.details'),
      cancelLabel: t('common.close'),
    });
    if (isConfirmed) showImport();
  }

  const onFinished = useEffectEvent(async () => {
    const { files, refusedFileCount } = useImportStore.getState();
    const results = listResults(files);
    const { counts } = summarizeImport(files);
    const destination = getImportDestination(results);
    const hasOffer = await hasManyOverdueInvoices(results);
    if (useImportStore.getState().files !== files) return;

    const importRoute = findFocusedImportRoute();
    if (!importRoute) return announceCounts(counts);
    if (destination.type === 'results' || refusedFileCount !== null || hasOffer) return;

    if (destination.type === 'list') {
      navigation.popTo('Tabs', { screen: 'Documents' });
      return announceCounts(counts);
    }
    const [name, parameters] = getDocumentRoute(destination.document);
    navigation.dispatch({ ...StackActions.replace(name, parameters), source: importRoute.key });
  });

  useEffect(() => {
    const unsubscribe = useImportStore.subscribe((state, previousState) => {
      if (state.phase === 'finished' && previousState.phase !== 'finished') void onFinished();
    });
    return () => {
      unsubscribe();
      // The archive is closing.
      stopImport();
    };
  }, []);
}
