import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TagList } from '@/components/tags/TagList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTags } from '@/hooks/tags/useTags';
import type { ScreenProps } from '@/navigation/navigation.types';

export function TagsScreen({ navigation }: ScreenProps<'Tags'>) {
  const { t } = useTranslation();
  const query = useTags();
  const tagCount = query.data?.length ?? 0;

  const header = (
    <ScreenHeader
      overline={tagCount > 0 ? t('tags.tagCount', { count: tagCount }) : undefined}
      title={t('tags.title')}
      onBack={() => navigation.goBack()}
    />
  );
  const skeleton = (
    <View className="px-page">
      <ListSkeleton />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="pricetags-outline"
      title={t('tags.empty.title')}
      message={t('tags.empty.message')}
      action={{
        label: t('tags.empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Documents' }),
      }}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {(tags) => (tags.length === 0 ? emptyState : <TagList tags={tags} />)}
      </QueryBoundary>
    </Screen>
  );
}
