import { LeadingIcon } from '@/components/ui/LeadingIcon';
import { ListRow } from '@/components/ui/ListRow';
import { STATUS_STYLES } from '@/components/ui/tones';
import type { CheckView } from '@/services/signatures/signature-checks';

import { SIGNATURE_STYLES } from './signature-styles';

export function CheckRow({ status, resultLabel, title, detail }: CheckView) {
  const { checkIcon, tone } = SIGNATURE_STYLES[status];
  return (
    <ListRow
      leading={
        <LeadingIcon
          textVariant="bodyStrong"
          name={checkIcon}
          size={22}
          tone={STATUS_STYLES[tone].contentTone}
          accessibilityLabel={resultLabel}
        />
      }
      title={title}
      subtitle={detail}
    />
  );
}
