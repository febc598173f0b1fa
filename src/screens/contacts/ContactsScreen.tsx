import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { ContactRow } from '@/components/contacts/ContactRow';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { getGroupPosition, ListGroupItem } from '@/components/ui/ListGroupItem';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { useContactList } from '@/hooks/contacts/useContactList';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contentPadding = useContentPadding();
  const [text, setText] = useState('');
  const { query, loadMore } = useContactList(text);
  const contacts = query.isError ? [] : (query.data ?? []);
  const header = (
    <ScreenHeader
      overline={t('contacts.overline')}
      title={t('common.tabs.contacts')}
      action={<SettingsButton />}
    />
  );

  if (text === '' && query.isSuccess && !query.isPlaceholderData && contacts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="people-outline"
          {...t('contacts.empty', { returnObjects: true })}
          action={{
            label: t('contacts.addByHand'),
            icon: 'add',
            onPress: () => navigation.navigate('ContactForm'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} header={header}>
      <View className="px-page pb-3">
        <SearchField
          value={text}
          placeholder={t('contacts.searchPlaceholder')}
          accessibilityLabel={t('contacts.search')}
          onChangeText={setText}
        />
      </View>
      <FlashList
        data={contacts}
        keyExtractor={({ id }) => String(id)}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadMore}
        renderItem={({ item, index }) => (
          <ListGroupItem position={getGroupPosition(index, contacts.length)}>
            <ContactRow
              contact={item}
              onPress={() => navigation.navigate('ContactDetail', { contactId: item.id })}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={<ListSkeleton />}>
            {() => (
              <EmptyState
                icon="search-outline"
                {...t('contacts.noResults', { returnObjects: true })}
                action={{ label: t('common.clearSearch'), onPress: () => setText('') }}
              />
            )}
          </QueryBoundary>
        }
        ListFooterComponent={
          <View className="pt-3">{contacts.length > 0 && <AdBanner slotId="contacts-list" />}</View>
        }
      />
    </Screen>
  );
}
