import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenseRow } from '@/components/legal/LicenseRow';
import { getGroupPosition, ListGroupItem } from '@/components/ui/ListGroupItem';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useContentPadding } from '@/components/ui/useContentPadding';
import type { ScreenProps } from '@/navigation/navigation.types';
import { listPackageLicenses } from '@/services/legal/licenses';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const [packages] = useState(listPackageLicenses);
  const [expandedName, setExpandedName] = useState<string | null>(null);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          overline={t('legal.licenses.packageCount', { count: packages.length })}
          title={t('legal.licenses.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <FlashList
        data={packages}
        extraData={expandedName}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentPadding}
        renderItem={({ item, index }) => (
          <ListGroupItem position={getGroupPosition(index, packages.length)}>
            <LicenseRow
              {...item}
              isExpanded={item.name === expandedName}
              onToggle={() => setExpandedName(item.name === expandedName ? null : item.name)}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
