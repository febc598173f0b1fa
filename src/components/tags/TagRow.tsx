import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TagSummary } from '@/services/tags/tag.types';

import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { useTextLayout } from '../ui/useTextLayout';

interface TagRowProps {
  tag: TagSummary;
  onPress: () => void;
  onActionsPress: () => void;
}

export function TagRow({ tag, onPress, onActionsPress }: TagRowProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTextLayout();
  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <ListRow
          icon={isLargeText ? undefined : 'pricetag-outline'}
          title={tag.name}
          subtitle={t('common.documentCount', { count: tag.documentCount })}
          onPress={onPress}
        />
      </View>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        accessibilityLabel={t('tags.actionsFor', { name: tag.name })}
        onPress={onActionsPress}
      />
    </View>
  );
}
