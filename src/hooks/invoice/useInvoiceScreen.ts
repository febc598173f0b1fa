import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { buildInvoiceView } from '@/services/invoices/invoice-view';
import { loadInvoice } from '@/services/invoices/load-invoice';

import { useExportActions } from '../exports/useExportActions';
import { useDeleteDocuments } from '../useDeleteDocuments';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';

export function useInvoiceScreen(documentId: number) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const { invoiceService } = useServices();
  const query = useQuery({
    queryKey: ['invoice', documentId],
    queryFn: () => loadInvoice(invoiceService, documentId),
  });
  const exportActions = useExportActions(documentId);
  const deleteDocuments = useDeleteDocuments(navigation.goBack);

  const invoice = query.isError ? null : query.data;
  const loaded = useMemo(
    () => invoice && { invoice, view: buildInvoiceView(invoice, t, formatters) },
    [invoice, t, formatters],
  );

  const contactId = invoice?.document.counterpartyId;
  const openContact = contactId
    ? () => navigation.navigate('ContactDetail', { contactId })
    : undefined;
  const contactActions: SheetAction[] = openContact
    ? [{ label: t('invoice.openContact'), icon: 'person-outline', onPress: openContact }]
    : [];
  const menuActions: SheetAction[] = [
    ...exportActions.actions,
    ...contactActions,
    {
      label: t('common.tabs.addDeadline'),
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('DeadlineForm', { documentId }),
    },
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteDocuments([documentId]),
    },
  ];

  return { query, loaded, exportActions, menuActions, openContact };
}
