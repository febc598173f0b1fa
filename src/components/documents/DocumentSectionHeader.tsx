import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';

import { SectionHeader } from '../ui/SectionHeader';
import type { Section } from './list-items';

export function DocumentSectionHeader({ section }: { section: Section }) {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const count = section.type === 'month' ? section.documentCount : undefined;

  function getTitle() {
    if (section.type === 'missing') return t(`documents.sections.${section.key}`);
    return section.type === 'month' ? formatMonthYear(section.key) : section.key;
  }

  return (
    <View className="pb-3">
      <SectionHeader
        title={getTitle()}
        detail={count === undefined ? undefined : t('common.documentCount', { count })}
      />
    </View>
  );
}
