import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';

/** The data is null for a new contact and for one that no longer exists. */
export function useContact(contactId: number | undefined) {
  const { contactService } = useServices();
  return useQuery({
    queryKey: ['contact', contactId],
    queryFn: () => (contactId === undefined ? null : contactService.getContact(contactId)),
    gcTime: 0,
  });
}
