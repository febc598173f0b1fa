import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { qrCodeColors } from '@/constants/design-tokens';
import { useFormatters } from '@/hooks/useFormatters';
import { buildEpcPayload } from '@/services/payments/epc-payload';
import type { TransferDetails } from '@/services/payments/transfer';

import { Banner } from '../ui/Banner';
import { KeyValueRow } from '../ui/KeyValueRow';
import { ListGroup } from '../ui/ListGroup';

const QR_CODE_SIZE = 164;

interface TransferFieldsProps {
  transfer: TransferDetails;
  onCopy: (text: string) => void;
}

export function TransferFields({ transfer, onCopy }: TransferFieldsProps) {
  const { t } = useTranslation();
  const { formatIban, formatAmountInput } = useFormatters();
  const { beneficiary, iban, reference } = transfer;
  const amount = formatAmountInput(transfer.amountCents);
  const payload = buildEpcPayload(transfer);
  const renderField = (label: string, text: string, value = text) => (
    <KeyValueRow label={label} value={value} onCopy={() => onCopy(text)} />
  );

  return (
    <>
      {payload ? (
        // Dark on white in both themes; the padding is the quiet zone that scanners need.
        <View
          accessible
          role="img"
          accessibilityLabel={t('payments.sheet.qrCode')}
          className="self-center rounded-card p-5"
          style={{ backgroundColor: qrCodeColors.background }}
        >
          <QRCode
            value={payload}
            // EPC069-12 prescribes error correction level M.
            ecl="M"
            size={QR_CODE_SIZE}
            color={qrCodeColors.foreground}
            backgroundColor={qrCodeColors.background}
          />
        </View>
      ) : (
        <Banner tone="neutral" message={t(`payments.sheet.${iban ? 'noQrCode' : 'noIban'}`)} />
      )}
      <ListGroup>
        {renderField(t('payments.sheet.beneficiary'), beneficiary)}
        {!!iban && renderField(t('payments.iban.label'), iban, formatIban(iban))}
        {renderField(t('payments.sheet.amount'), amount)}
        {renderField(t('payments.sheet.reference'), reference)}
      </ListGroup>
    </>
  );
}
