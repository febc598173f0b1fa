import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { RowContainer } from '@/components/ui/RowContainer';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import type { SignerView } from '@/services/signatures/signature-view';

import { CheckRow } from './CheckRow';
import { SIGNATURE_STYLES } from './signature-styles';

export function SignerSection({ signer }: { signer: SignerView }) {
  const { heading, position, name, taxCode, status, statusLabel, details, checks } = signer;
  return (
    <>
      <SectionHeader title={heading} detail={position} />
      <ListGroup>
        <RowContainer>
          <Avatar name={name} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
              <Text variant="bodyStrong" className="shrink" selectable>
                {name}
              </Text>
              {checks.length > 0 && (
                <StatusChip label={statusLabel} tone={SIGNATURE_STYLES[status].tone} />
              )}
            </View>
            {!!taxCode && (
              <Text variant="caption" tone="secondary" selectable>
                {taxCode}
              </Text>
            )}
          </View>
        </RowContainer>
        {details.map((detail) => (
          <KeyValueRow key={detail.label} {...detail} />
        ))}
        {checks.map((check) => (
          <CheckRow key={check.title} {...check} />
        ))}
      </ListGroup>
    </>
  );
}
