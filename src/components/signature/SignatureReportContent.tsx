import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { STATUS_STYLES } from '@/components/ui/tones';
import type { SignatureView } from '@/services/signatures/signature-view';

import { ShortDisclaimer } from '../legal/ShortDisclaimer';
import { CheckRow } from './CheckRow';
import { SIGNATURE_STYLES } from './signature-styles';
import { SignerSection } from './SignerSection';

interface SignatureReportContentProps {
  view: SignatureView;
  fileName: string;
}

export function SignatureReportContent({ view, fileName }: SignatureReportContentProps) {
  const { t } = useTranslation();
  const { icon, tone } = SIGNATURE_STYLES[view.status];
  return (
    <>
      <SummaryCard
        tone={tone}
        figures={[{ label: t('documentDetail.formats.file'), value: fileName }]}
      >
        {/* A long status moves below the icon instead of breaking inside the word. */}
        <View className="flex-row flex-wrap items-center gap-x-3.5 gap-y-2">
          <Icon name={icon} size={48} tone={STATUS_STYLES[tone].contentTone} />
          <View className="shrink grow basis-56 gap-0.5">
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.1}>
              {view.statusLabel}
            </Text>
            <Text variant="caption" tone="secondary">
              {view.summary}
            </Text>
          </View>
        </View>
      </SummaryCard>
      <ListGroup>
        {view.checks.map((check, index) => (
          <CheckRow key={index} {...check} />
        ))}
      </ListGroup>
      {view.signers.map((signer, index) => (
        <SignerSection key={index} signer={signer} />
      ))}
      <ShortDisclaimer />
    </>
  );
}
