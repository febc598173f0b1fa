import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const CONTENTS = [
  { name: 'originals', icon: 'documents-outline' },
  { name: 'summary', icon: 'document-text-outline' },
  { name: 'table', icon: 'grid-outline' },
] as const;

export function ZipContents() {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('exports.accountant.contents.title')} />
      <ListGroup>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`exports.accountant.contents.${name}`)}
            subtitle={t(`exports.accountant.contents.${name}Hint`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
