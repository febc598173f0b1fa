import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVatIdSuggestion } from '@/hooks/settings/useOwnVatId';
import { useOwnVatIdForm } from '@/hooks/settings/useOwnVatIdForm';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

export function OwnVatIdForm({ savedVatId }: { savedVatId: string | null }) {
  const { t } = useTranslation();
  const { control, isDirty, isSaving, fillVatId, saveVatId } = useOwnVatIdForm(savedVatId);
  const suggestion = useVatIdSuggestion();

  return (
    <>
      <Text tone="secondary" className="px-1 pb-1">
        {t('settings.vatId.explanation')}
      </Text>
      <FormTextField
        control={control}
        name="vatId"
        label={t('settings.vatId.label')}
        helper={t('settings.vatId.helper')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {suggestion && (
        <>
          <SectionHeader title={t('settings.vatId.suggestion.title')} />
          <ListGroup>
            <ListRow
              leading={<IconTile icon="business-outline" />}
              title={suggestion.name}
              subtitle={suggestion.vatId}
              trailing={<Text variant="captionStrong">{t('settings.vatId.suggestion.use')}</Text>}
              onPress={() => fillVatId(suggestion.vatId)}
            />
          </ListGroup>
        </>
      )}
      <View className="grow justify-end pt-2">
        <Button
          label={t('common.save')}
          isDisabled={!isDirty}
          isLoading={isSaving}
          onPress={saveVatId}
        />
      </View>
    </>
  );
}
