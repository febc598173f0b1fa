import { useQuery } from '@tanstack/react-query';

import { useServices } from '../useServices';

export function useMailAccounts() {
  const { mailAccountService } = useServices();
  return useQuery({ queryKey: ['mail-accounts'], queryFn: mailAccountService.listAccounts });
}
