import { Icon } from './Icon';

export interface CheckMarkProps {
  isChecked: boolean;
  /** `success` means done; `default` means selected. */
  tone?: 'success' | 'default';
}

/** Displays a state inside a row that is itself the control. */
export function CheckMark({ isChecked, tone = 'default' }: CheckMarkProps) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      tone={isChecked ? tone : 'secondary'}
    />
  );
}
