export interface Control {
  section: 'Documents' | 'App' | 'Store' | 'Mail server' | 'Device' | 'Storage';
  label: string;
  /** Present on toggles and on the options of a choice. */
  isOn?: () => boolean;
  run: () => void | Promise<void>;
}

export type Controls = Record<string, Control>;
