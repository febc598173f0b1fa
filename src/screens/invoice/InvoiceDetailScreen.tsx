import { useTranslation } from 'react-i18next';

import { MissingDocument } from '@/components/document-detail/MissingDocument';
import { InvoiceActionBar } from '@/components/invoice/InvoiceActionBar';
import { InvoiceSections } from '@/components/invoice/InvoiceSections';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInvoiceScreen } from '@/hooks/invoice/useInvoiceScreen';
import type { ScreenProps } from '@/navigation/navigation.types';

export function InvoiceDetailScreen({ navigation, route }: ScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const { query, loaded, exportActions, menuActions, openContact } = useInvoiceScreen(
    route.params.documentId,
  );
  const direction = loaded?.invoice.document.direction === 'issued' ? 'issued' : 'received';

  return (
    <Screen
      header={
        <ScreenHeader
          overline={
            loaded ? `${t(`common.direction.${direction}`)} · ${loaded.view.documentType}` : ''
          }
          title={loaded?.view.number}
          titleLineCount={1}
          onBack={navigation.goBack}
          action={loaded && <ActionMenu title={loaded.view.number} actions={menuActions} />}
        />
      }
      footer={loaded && <InvoiceActionBar {...loaded} exportActions={exportActions} />}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {() =>
          loaded ? <InvoiceSections {...loaded} onOpenContact={openContact} /> : <MissingDocument />
        }
      </QueryBoundary>
    </Screen>
  );
}
