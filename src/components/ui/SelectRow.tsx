import { useState } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface SelectRowProps<Value> extends Omit<OptionSheetProps<Value>, 'isOpen' | 'onClose'> {
  icon?: IconName;
}

export function SelectRow<Value>({ icon, ...sheetProps }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
