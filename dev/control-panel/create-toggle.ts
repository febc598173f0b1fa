import type { Control } from './control.types';

/** Creates a control that starts off and calls `apply` with each new value. */
export function createToggle(
  section: Control['section'],
  label: string,
  apply: (isOn: boolean) => void,
): Control {
  let isOn = false;

  return {
    section,
    label,
    isOn: () => isOn,
    run() {
      isOn = !isOn;
      apply(isOn);
    },
  };
}
