import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import {
  changePeriodUnit,
  formatPeriod,
  PERIOD_UNITS,
  shiftPeriod,
  type Period,
} from '@/lib/periods';

import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();

  return (
    <View className="gap-3">
      <SegmentedControl
        accessibilityLabel={t('exports.periods.label')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`exports.periods.${value}`) }))}
        value={period.unit}
        onChange={(unit) => onChange(changePeriodUnit(period, unit, today))}
      />
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t(`exports.periods.previous.${period.unit}`)}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Text variant="heading" isTabular aria-live="polite" className="flex-1 text-center">
          {formatPeriod(period, t, formatters)}
        </Text>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t(`exports.periods.next.${period.unit}`)}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </View>
    </View>
  );
}
