import { View } from 'react-native';

import type { PackageLicense } from '@/services/legal/licenses';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface LicenseRowProps extends PackageLicense {
  isExpanded: boolean;
  onToggle: () => void;
}

export function LicenseRow({ name, license, paragraphs, isExpanded, onToggle }: LicenseRowProps) {
  if (paragraphs.length === 0) return <ListRow title={name} subtitle={license} />;

  return (
    <>
      <ListRow
        title={name}
        subtitle={license}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <View className="gap-2 px-4 pb-4">
          {paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption" tone="secondary">
              {paragraph}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}
