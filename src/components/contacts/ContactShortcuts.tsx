import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ContactActions } from '@/hooks/contacts/useContactActions';
import type { Contact } from '@/services/contacts/contact.types';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      className="grow basis-20 items-center gap-1 rounded-card border border-border bg-surface px-1 py-3"
      onPress={onPress}
    >
      <Icon name={icon} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ContactShortcuts({
  contact,
  actions,
}: {
  contact: Contact;
  actions: ContactActions;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Shortcut
        icon="call-outline"
        label={t(contact.phone ? 'contacts.detail.call' : 'contacts.detail.addPhone')}
        onPress={actions.callContact}
      />
      <Shortcut
        icon="mail-outline"
        label={t(contact.email ? 'contacts.detail.email' : 'contacts.detail.addEmail')}
        onPress={actions.emailContact}
      />
      <Shortcut
        icon="person-add-outline"
        label={t('contacts.device.save')}
        onPress={actions.saveToDevice}
      />
    </View>
  );
}
