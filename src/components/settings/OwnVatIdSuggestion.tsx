import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveOwnVatId, useVatIdSuggestion } from '@/hooks/settings/useOwnVatId';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useServices } from '@/hooks/useServices';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Offers the VAT ID that the imported invoices point to, until the user accepts or declines. */
export function OwnVatIdSuggestion() {
  const { t } = useTranslation();
  const suggestion = useVatIdSuggestion();
  const saving = useSaveOwnVatId();
  const dismissal = useSaveMutation(useServices().ownIdService.dismissSuggestion);
  if (!suggestion || suggestion.isDismissed) return null;

  const { name, vatId } = suggestion;
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text variant="bodyStrong">{t('settings.vatId.suggestion.question', { name })}</Text>
        <Text variant="caption" tone="secondary">
          {t('settings.vatId.suggestion.message', { vatId })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          isFlexible
          variant="secondary"
          label={t('settings.vatId.suggestion.decline')}
          isDisabled={saving.isPending}
          onPress={() => dismissal.mutate(vatId)}
        />
        <Button
          isCompact
          isFlexible
          label={t('settings.vatId.suggestion.accept')}
          isLoading={saving.isPending}
          onPress={() => saving.mutate(vatId)}
        />
      </View>
    </Card>
  );
}
