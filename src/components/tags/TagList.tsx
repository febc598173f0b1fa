import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPro } from '@/hooks/pro/useProGate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { TagSummary } from '@/services/tags/tag.types';

import { Banner } from '../ui/Banner';
import { getGroupPosition, ListGroupItem } from '../ui/ListGroupItem';
import { useContentPadding } from '../ui/useContentPadding';
import { TagActions } from './TagActions';
import { TagRow } from './TagRow';

export function TagList({ tags }: { tags: readonly TagSummary[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const contentPadding = useContentPadding();
  // The tag outlives its sheet, because the rename dialog opens after the sheet closes.
  const [menu, setMenu] = useState<{ tag: TagSummary; isOpen: boolean } | null>(null);

  const showDocuments = ({ id, name }: TagSummary) =>
    navigation.push('DocumentResults', {
      title: name,
      overline: t('tags.resultsOverline'),
      filters: { tagIds: [id] },
    });

  const readOnlyBanner = (
    <View className="pb-3">
      <Banner
        message={t('tags.readOnly.message')}
        action={{ label: t('tags.readOnly.action'), onPress: () => navigation.navigate('Paywall') }}
      />
    </View>
  );

  return (
    <>
      <FlashList
        data={tags}
        keyExtractor={({ id }) => String(id)}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={isPro ? null : readOnlyBanner}
        renderItem={({ item: tag, index }) => (
          <ListGroupItem position={getGroupPosition(index, tags.length)}>
            <TagRow
              tag={tag}
              onPress={() => showDocuments(tag)}
              onActionsPress={() => setMenu({ tag, isOpen: true })}
            />
          </ListGroupItem>
        )}
      />
      {menu && (
        <TagActions
          {...menu}
          otherTags={tags.filter(({ id }) => id !== menu.tag.id)}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}
