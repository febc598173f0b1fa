import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';

/** Further lines have a screen of their own, so totals and payment are always a short scroll away. */
const FIRST_LINES = { startIndex: 0, lineCount: 10 };

export type LoadedInvoice = NonNullable<ReturnType<typeof useInvoice>['data']>;

/** The data is null when the invoice has been deleted. */
export function useInvoice(invoiceId: number) {
  const { invoiceService } = useServices();
  return useQuery({
    queryKey: ['invoice', invoiceId],
    queryFn: async () => {
      const [detail, firstLines, linkedInvoices] = await Promise.all([
        invoiceService.getInvoice(invoiceId),
        invoiceService.listLines(invoiceId, FIRST_LINES),
        invoiceService.listLinkedInvoices(invoiceId),
      ]);
      return detail && { ...detail, firstLines, linkedInvoices };
    },
  });
}
