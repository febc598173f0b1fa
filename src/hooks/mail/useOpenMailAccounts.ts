import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useProGate } from '../pro/useProGate';
import { useMailAccounts } from './useMailAccounts';

/** A former subscriber skips the Paywall, so that an account and its password can be deleted. */
export function useOpenMailAccounts(): () => void {
  const navigation = useAppNavigation();
  const { openPro } = useProGate();
  const hasAccounts = !!useMailAccounts().data?.length;
  return () => (hasAccounts ? navigation.navigate('MailAccounts') : openPro('MailAccounts'));
}
