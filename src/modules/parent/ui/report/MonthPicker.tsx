import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout';
import { useAnnouncement } from '@/components/use-announcement';
import type { LocalDate } from '@/domain/local-date';
import { formatDateHeading } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';

import { addLocalMonths } from '../../logic/month';

/** Each date is the first day of a month. */
type Props = {
  value: LocalDate;
  min: LocalDate;
  max: LocalDate;
  onChange: (monthStart: LocalDate) => void;
};

export function MonthPicker({ value, min, max, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = formatDateHeading(value, 'month', useAppLanguage());
  useAnnouncement(label);
  return (
    <View style={layout.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('parent.report.previousMonth')}
        variant="green"
        isDisabled={value <= min}
        onPress={() => onChange(addLocalMonths(value, -1))}
      />
      <AppText variant="label" isCentered style={layout.fill}>
        {label}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('parent.report.nextMonth')}
        variant="green"
        isDisabled={value >= max}
        onPress={() => onChange(addLocalMonths(value, 1))}
      />
    </View>
  );
}
