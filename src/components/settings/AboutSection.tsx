import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/hooks/useServices';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appVersion } = usePlatform().device;

  return (
    <>
      <SectionHeader
        title={t('settings.sections.about')}
        detail={`${t('common.appName')} ${appVersion}`}
      />
      <ListGroup>
        <ListRow
          icon="eye-off-outline"
          title={t('privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('legal.title')}
          hasChevron
          onPress={() => navigation.navigate('LegalNotes')}
        />
      </ListGroup>
    </>
  );
}
