import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function LockedTagsRow({ names, onPress }: { names?: string[]; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        isProLocked
        icon="pricetag-outline"
        title={t('tags.title')}
        subtitle={names?.join(' · ')}
        onPress={onPress}
      />
    </ListGroup>
  );
}
