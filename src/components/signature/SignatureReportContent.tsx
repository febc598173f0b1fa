import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { STATUS_STYLES } from '@/components/ui/tones';
import { useTextLayout } from '@/components/ui/useTextLayout';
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
  const { isNarrow } = useTextLayout();
  const { icon, tone } = SIGNATURE_STYLES[view.status];
  return (
    <>
      <SummaryCard
        tone={tone}
        figures={[{ label: t('documentDetail.formats.file'), value: fileName }]}
      >
        <View className="flex-row items-center gap-3.5">
          <Icon name={icon} size={isNarrow ? 40 : 48} tone={STATUS_STYLES[tone].contentTone} />
          <View className="flex-1 gap-0.5">
            {/* The longest status must fit on one line, because it would break inside the word. */}
            <Text
              variant={isNarrow ? 'heading' : 'title'}
              role="heading"
              maxFontSizeMultiplier={isNarrow ? 1.4 : 1}
            >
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
