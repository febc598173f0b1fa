import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface CheckCircleProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  accessibilityLabel: string;
}

/** A "done" checkbox. It occupies 24 points of a row and has a 44-point touch target. */
export function CheckCircle({ isChecked, onChange, accessibilityLabel }: CheckCircleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      className="-m-2.5 h-touch-target w-touch-target items-center justify-center"
      onPress={() => onChange(!isChecked)}
    >
      <CheckMark isChecked={isChecked} tone="success" />
    </Touchable>
  );
}
