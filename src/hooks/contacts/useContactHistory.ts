import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';
import { useToday } from '../useToday';

export function useContactHistory(contactId: number, currency: string) {
  const { contactService, overviewService } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['contact-history', contactId, currency, today],
    queryFn: async () => ({
      months: await overviewService.listContactMonths(contactId, currency, today),
      knownIbans: await contactService.listKnownIbans(contactId),
    }),
  });
}
