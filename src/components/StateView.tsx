import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Mascot, type MascotPose } from './mascot/Mascot';
import { useHeightVariant } from './use-is-compact';

type Props = {
  title: string;
  message: string;
  pose?: MascotPose;
  /** Replaces the mascot, as the parent area does. */
  picture?: ReactNode;
  /** The action. */
  children?: ReactNode;
};

/** An empty or error state: a picture, a sentence and an action. */
export function StateView({ title, message, pose, picture, children }: Props): ReactElement {
  const mascotSize = useHeightVariant({ regular: 150, tall: 240 });
  return (
    <View style={styles.container}>
      {picture ?? <Mascot pose={pose} size={mascotSize} />}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

type ErrorStateProps = Partial<Pick<Props, 'title' | 'message' | 'picture'>> & {
  onRetry: () => void;
};

export function ErrorState({ title, message, picture, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      pose="caring"
      picture={picture}
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 400,
    padding: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
