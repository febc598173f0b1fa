import { useTranslation } from 'react-i18next';

import { useUpdatePreferences } from '@/hooks/settings/useUpdatePreferences';
import { usePreference } from '@/hooks/useServices';
import { LANGUAGES } from '@/locales/i18n';
import { SORT_FIELDS, SORT_ORDERS } from '@/services/search/search.types';

import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SelectRow } from '../ui/SelectRow';

const APPEARANCES = ['light', 'dark'] as const;
const SORTS = SORT_FIELDS.flatMap((field) => SORT_ORDERS.map((order) => ({ field, order })));

export function PreferencesSection() {
  const { t } = useTranslation();
  const { language, appearance, defaultSort } = usePreference((preferences) => preferences);
  const updatePreferences = useUpdatePreferences();
  const systemOption = { value: 'system', description: t('settings.followsPhone') } as const;

  return (
    <>
      <SectionHeader title={t('settings.sections.preferences')} />
      <ListGroup>
        <SelectRow
          icon="language-outline"
          title={t('settings.language.title')}
          options={[
            { ...systemOption, label: t('settings.language.system') },
            ...LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) })),
          ]}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
        <SelectRow
          icon="contrast-outline"
          title={t('settings.appearance.title')}
          options={[
            { ...systemOption, label: t('settings.appearance.system') },
            ...APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) })),
          ]}
          value={appearance}
          onChange={(value) => updatePreferences({ appearance: value })}
        />
        <SelectRow
          icon="swap-vertical-outline"
          title={t('settings.defaultSort')}
          options={SORTS.map((value) => ({
            value,
            label: t(`documents.sort.orders.${value.field}.${value.order}`),
            description: t(`documents.sort.fields.${value.field}`),
          }))}
          value={SORTS.find(
            ({ field, order }) => field === defaultSort.field && order === defaultSort.order,
          )}
          onChange={(value) => updatePreferences({ defaultSort: value })}
        />
      </ListGroup>
    </>
  );
}
