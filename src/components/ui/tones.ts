import type { ColorName } from '@/constants/design-tokens';

/** The colour role of text and icons. */
export type Tone =
  'default' | 'secondary' | 'onPrimary' | 'onAccent' | 'success' | 'warning' | 'danger' | 'info';

/** The state that a filled element, such as a chip or a banner, signals. */
export type StatusTone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export const TONE_COLORS: Record<Tone, ColorName> = {
  default: 'text',
  secondary: 'textSecondary',
  onPrimary: 'onPrimary',
  onAccent: 'onAccent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  info: 'info',
};

export const STATUS_STYLES: Record<StatusTone, { containerClass: string; contentTone: Tone }> = {
  neutral: { containerClass: 'bg-surface-muted', contentTone: 'secondary' },
  success: { containerClass: 'bg-success-container', contentTone: 'success' },
  warning: { containerClass: 'bg-warning-container', contentTone: 'warning' },
  danger: { containerClass: 'bg-danger-container', contentTone: 'danger' },
  info: { containerClass: 'bg-info-container', contentTone: 'info' },
};
