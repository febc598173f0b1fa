import { useTranslation } from 'react-i18next';

import { Text } from '../ui/Text';

export function ShortDisclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="secondary" className="px-4 py-1 text-center">
      {t('legal.shortDisclaimer')}
    </Text>
  );
}
