import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { LabeledAction } from './ui.types';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isProLocked?: boolean;
}

export interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, description, onPress, ...rowProps }) => (
          <ListRow
            {...rowProps}
            key={label}
            title={label}
            subtitle={description}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
