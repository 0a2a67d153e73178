import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from './font-scale';
import { layout } from './layout';
import { goBack } from './navigation';

type Props = {
  title?: string;
  /** A tab has `none`, and a larger title. */
  leading?: 'back' | 'close' | 'none';
  onBack?: () => void;
  /** Follows the title. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  leading = 'back',
  onBack = goBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, styles.header]}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(`common.${leading}`)}
          onPress={onBack}
        />
      )}
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={leading === 'none' ? 'title' : 'heading'}
            numberOfLines={2}
            style={layout.fill}
          >
            {title}
          </AppText>
        )}
        {children}
      </MaxFontScaleContext>
    </View>
  );
}

type StepHeaderProps = Pick<Props, 'leading' | 'onBack'> & { step: number; stepCount: number };

/** The header of a flow: a progress bar and "2 of 5". */
export function StepHeader({ step, stepCount, ...headerProps }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const label = t('common.countOf', { current: step, total: stepCount });
  return (
    <ScreenHeader {...headerProps}>
      <ProgressBar
        value={step}
        total={stepCount}
        label={label}
        gradient={gradients.decorative}
        style={layout.fill}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: 68,
    paddingVertical: spacing.sm,
  },
});
