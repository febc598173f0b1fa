import { useTranslation } from 'react-i18next';

import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useContactHistory } from '@/hooks/contacts/useContactHistory';
import { DEFAULT_CURRENCY } from '@/lib/money';
import type { ContactSummary } from '@/services/contacts/contact.types';

import { ActionMenu } from '../ui/ActionMenu';
import { DetailSkeleton } from '../ui/DetailSkeleton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useTextLayout } from '../ui/useTextLayout';
import { getRoleLabel } from './contact-view';
import { ContactBalanceCard } from './ContactBalanceCard';
import { ContactDocuments } from './ContactDocuments';
import { ContactFacts } from './ContactFacts';
import { ContactsDeniedBanner } from './ContactsDeniedBanner';
import { ContactShortcuts } from './ContactShortcuts';

export function ContactDetail({
  contact,
  onBack,
}: {
  contact: ContactSummary;
  onBack: () => void;
}) {
  const { t } = useTranslation();
  const actions = useContactActions(contact);
  const history = useContactHistory(contact.id, contact.balances[0]?.currency ?? DEFAULT_CURRENCY);
  const { isNarrow } = useTextLayout();
  const overline = [getRoleLabel(contact, t), !isNarrow && contact.vatId]
    .filter(Boolean)
    .join(' · ');
  const menu = (
    <ActionMenu
      title={contact.name}
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: actions.editContact },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: actions.deleteContact,
        },
      ]}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader overline={overline} title={contact.name} onBack={onBack} action={menu} />
      }
    >
      <QueryBoundary query={history} skeleton={<DetailSkeleton />}>
        {({ months, knownIbans }) => (
          <>
            {contact.balances.map((balance, index) => (
              <ContactBalanceCard
                key={balance.direction + balance.currency}
                balance={balance}
                months={index === 0 ? months : undefined}
              />
            ))}
            <ContactShortcuts contact={contact} actions={actions} />
            {actions.isPermissionDenied && <ContactsDeniedBanner />}
            <ContactDocuments contact={contact} />
            <ContactFacts contact={contact} knownIbans={knownIbans} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
