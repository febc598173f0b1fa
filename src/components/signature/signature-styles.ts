import type { IconName } from '@/components/ui/Icon';
import type { StatusTone } from '@/components/ui/tones';
import type { SignerStatus } from '@/parsers/cades/cades.types';

interface SignatureStyle {
  tone: Exclude<StatusTone, 'info'>;
  /** For a whole signature. Each status has its own shape, so none relies on colour. */
  icon: IconName;
  /** For one check of a signature. */
  checkIcon: IconName;
}

export const SIGNATURE_STYLES: Record<SignerStatus, SignatureStyle> = {
  valid: { tone: 'success', icon: 'shield-checkmark', checkIcon: 'checkmark-circle' },
  invalid: { tone: 'danger', icon: 'close-circle', checkIcon: 'close-circle' },
  indeterminate: { tone: 'warning', icon: 'shield-half', checkIcon: 'alert-circle' },
  'not-checked': { tone: 'neutral', icon: 'shield-outline', checkIcon: 'remove-circle-outline' },
};
