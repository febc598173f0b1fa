import { useTranslation } from 'react-i18next';

import { useOpenMailAccounts } from '@/hooks/mail/useOpenMailAccounts';
import { useProGate } from '@/hooks/pro/useProGate';
import { useOwnVatId } from '@/hooks/settings/useOwnVatId';
import { useTags } from '@/hooks/tags/useTags';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CalendarSyncRow } from '../calendar/CalendarSyncRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function ArchiveSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPro, openPro } = useProGate();
  const openMailAccounts = useOpenMailAccounts();
  const vatId = useOwnVatId().data;
  // A former subscriber can still read the tags that they made.
  const canOpenTags = !!useTags().data?.length || isPro;
  const proRowProps = { isProLocked: !isPro, hasChevron: isPro };

  return (
    <>
      <SectionHeader title={t('settings.sections.archive')} />
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={t('settings.vatId.title')}
          value={vatId === null ? t('settings.vatId.notSet') : vatId}
          hasChevron
          onPress={() => navigation.navigate('OwnVatId')}
        />
        <ListRow
          icon="mail-outline"
          title={t('mail.title')}
          onPress={openMailAccounts}
          {...proRowProps}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('tags.title')}
          isProLocked={!canOpenTags}
          hasChevron={canOpenTags}
          onPress={() => (canOpenTags ? navigation.navigate('Tags') : openPro('Tags'))}
        />
        <ListRow
          icon="briefcase-outline"
          title={t('settings.accountantExport')}
          onPress={() => openPro('AccountantExport')}
          {...proRowProps}
        />
        <CalendarSyncRow />
      </ListGroup>
    </>
  );
}
