import type { IconName } from '@/components/ui/Icon';
import type { DocumentFormat } from '@/services/documents/document.types';

export const FORMAT_ICONS: Record<DocumentFormat, IconName> = {
  invoice: 'document-text-outline',
  envelope: 'shield-outline',
  email: 'mail-outline',
  zip: 'archive-outline',
  'sdi-message': 'receipt-outline',
  'invoice-copy': 'git-compare-outline',
  file: 'document-outline',
};
