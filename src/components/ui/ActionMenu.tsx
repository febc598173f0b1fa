import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type ActionSheetProps } from './ActionSheet';
import { IconButton } from './IconButton';

/** The "…" button of a header, with the ActionSheet that it opens. */
export function ActionMenu(props: Pick<ActionSheetProps, 'title' | 'actions'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
