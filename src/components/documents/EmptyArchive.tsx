import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shadows } from '@/constants/design-tokens';
import { useStartImport } from '@/hooks/import/useStartImport';

import { EmptyState } from '../ui/EmptyState';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const FILE_CARDS = {
  P7M: { icon: 'shield-checkmark-outline', isFront: false },
  EML: { icon: 'mail-outline', isFront: false },
  XML: { icon: 'receipt-outline', isFront: true },
} satisfies Record<string, { icon: IconName; isFront: boolean }>;

function FileCard({ format }: { format: keyof typeof FILE_CARDS }) {
  const { icon, isFront } = FILE_CARDS[format];
  const tone = isFront ? 'onPrimary' : 'secondary';
  const surfaceClass = isFront ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <View
      className={`absolute h-[118px] w-[90px] items-center justify-center gap-2.5 rounded-[18px] border ${surfaceClass}`}
      style={styles[format]}
    >
      <Icon name={icon} size={28} tone={tone} />
      <Text variant="overline" tone={tone} allowFontScaling={false}>
        {format}
      </Text>
    </View>
  );
}

export function EmptyArchive() {
  const { t } = useTranslation();
  const startImport = useStartImport();
  return (
    <EmptyState
      illustration={
        <View aria-hidden className="h-36 w-64 items-center">
          <FileCard format="P7M" />
          <FileCard format="EML" />
          <FileCard format="XML" />
        </View>
      }
      title={t('documents.empty.title')}
      message={t('documents.empty.message')}
      action={{ label: t('documents.empty.import'), icon: 'add', onPress: startImport }}
    />
  );
}

const styles = StyleSheet.create({
  P7M: { top: 16, transform: [{ translateX: -80 }, { rotate: '-10deg' }] },
  EML: { top: 16, transform: [{ translateX: 80 }, { rotate: '10deg' }] },
  XML: { top: 0, boxShadow: shadows.floating },
});
