import { useTranslation } from 'react-i18next';

import { useContactForm } from '@/hooks/contacts/useContactForm';
import type { ContactSummary } from '@/services/contacts/contact.types';

import { BottomActionBar } from '../ui/BottomActionBar';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { ContactsDeniedBanner } from './ContactsDeniedBanner';
import { DeviceValueSheet } from './DeviceValueSheet';

/** `contact` is null for a new one. */
export function ContactForm({
  contact,
  onClose,
}: {
  contact: ContactSummary | null;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useContactForm(contact);
  const { control } = form;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(contact ? 'contacts.form.editTitle' : 'contacts.form.newTitle')}
          onClose={onClose}
        />
      }
      footer={
        <BottomActionBar>
          <Button label={t('common.save')} isLoading={form.isSaving} onPress={form.saveContact} />
        </BottomActionBar>
      }
    >
      <ListGroup>
        <ListRow
          icon="person-circle-outline"
          title={t('contacts.device.pick')}
          subtitle={t('contacts.device.pickHint')}
          hasChevron
          onPress={form.pickFromDevice}
        />
      </ListGroup>
      {form.isPermissionDenied && <ContactsDeniedBanner />}
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.fields.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('contacts.fields.phone')}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('contacts.fields.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('contacts.fields.address')}
        autoCapitalize="words"
      />
      {form.hasDocuments ? (
        <Text variant="caption" tone="secondary">
          {t('contacts.form.idsFromInvoices')}
        </Text>
      ) : (
        <>
          <FormTextField
            control={control}
            name="vatId"
            label={t('contacts.fields.vatId')}
            helper={t('contacts.form.vatIdHelper')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="taxCode"
            label={t('contacts.fields.taxCode')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      <DeviceValueSheet form={form} />
    </Screen>
  );
}
