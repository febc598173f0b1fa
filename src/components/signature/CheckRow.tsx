import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { STATUS_STYLES } from '@/components/ui/tones';
import type { CheckView } from '@/services/signatures/signature-checks';

import { SIGNATURE_STYLES } from './signature-styles';

export function CheckRow({ status, resultLabel, title, detail }: CheckView) {
  const { checkIcon, tone } = SIGNATURE_STYLES[status];
  return (
    <ListRow
      leading={
        <View className="self-start">
          <Icon
            name={checkIcon}
            size={22}
            tone={STATUS_STYLES[tone].contentTone}
            accessibilityLabel={resultLabel}
          />
        </View>
      }
      title={title}
      subtitle={detail}
    />
  );
}
