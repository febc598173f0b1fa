import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { useExportActions } from '@/hooks/exports/useExportActions';
import type { InvoiceView } from '@/services/invoices/invoice-view';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';
import { findNextTransfer, type Transfer } from '@/services/payments/transfer';

import { PaySheet } from '../payments/PaySheet';
import { ActionSheet } from '../ui/ActionSheet';
import { BottomActionBar } from '../ui/BottomActionBar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface InvoiceActionBarProps {
  invoice: InvoiceDetail;
  view: InvoiceView;
  exportActions: ReturnType<typeof useExportActions>;
}

export function InvoiceActionBar({ invoice, view, exportActions }: InvoiceActionBarProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'share' | 'pay' | null>(null);
  // The sheet keeps the transfer that it opened with, so that it does not change while it closes.
  const [openedTransfer, setOpenedTransfer] = useState<Transfer>();
  const nextTransfer = findNextTransfer(invoice);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <BottomActionBar direction="row">
        <IconButton
          icon="share-outline"
          size="button"
          accessibilityLabel={t('common.share')}
          onPress={() => setOpenSheet('share')}
        />
        <Button
          isFlexible
          variant={nextTransfer ? 'secondary' : 'primary'}
          icon="document-outline"
          label={t(nextTransfer ? 'invoice.pdf' : 'exports.generatePdf')}
          accessibilityLabel={t('exports.generatePdf')}
          isLoading={exportActions.isExporting}
          onPress={exportActions.generatePdf}
        />
        {nextTransfer && (
          <Button
            isFlexible
            icon="qr-code-outline"
            label={t('payments.sheet.open')}
            onPress={() => {
              setOpenedTransfer({ ...nextTransfer });
              setOpenSheet('pay');
            }}
          />
        )}
      </BottomActionBar>
      <ActionSheet
        isOpen={openSheet === 'share'}
        onClose={closeSheet}
        title={t('common.share')}
        actions={exportActions.actions}
      />
      {openedTransfer && (
        <PaySheet
          isOpen={openSheet === 'pay'}
          onClose={closeSheet}
          invoice={invoice}
          transfer={openedTransfer}
          warnings={view.warnings}
        />
      )}
    </>
  );
}
