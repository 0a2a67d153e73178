import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { useHeightVariant } from '@/components/use-is-compact';
import { useIsNarrow } from '@/components/use-is-narrow';
import { useOpenChat } from '@/modules/chat/data/open-chat';
import type { IllustrationSource } from '@/theme/appearances';
import { spacing, tints, type TintName } from '@/theme/tokens';

type ShortcutProps = { label: string; illustration: IllustrationSource; onPress: () => void };

/** The widths at which the longest label fits, at the default text size. */
const LARGE_MIN_WIDTH = 136;
const SMALL_MIN_WIDTH = 64;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const { startThread } = useOpenChat();

  return (
    <>
      <View style={styles.row}>
        <LargeShortcut
          label={t('home.tutors')}
          illustration={graduationCap}
          tint="blue"
          onPress={() => router.navigate('/tutors')}
        />
        <LargeShortcut
          label={t('home.adventures')}
          illustration={rocket}
          tint="violet"
          onPress={() => router.navigate('/adventures')}
        />
      </View>
      <View style={styles.row}>
        <SmallShortcut
          label={t('home.newChat')}
          illustration={speechBalloon}
          onPress={() => startThread('ask')}
        />
        <SmallShortcut
          label={t('common.tabs.words')}
          illustration={openBook}
          onPress={() => router.navigate('/words')}
        />
        <SmallShortcut
          label={t('common.tabs.badges')}
          illustration={trophy}
          onPress={() => router.navigate('/badges')}
        />
        <SmallShortcut
          label={t('home.recap')}
          illustration={barChart}
          onPress={() => router.navigate('/recap')}
        />
      </View>
    </>
  );
}

function useIsTall(): boolean {
  return useHeightVariant({ regular: false, tall: true });
}

function LargeShortcut({
  label,
  illustration,
  tint,
  onPress,
}: ShortcutProps & { tint: TintName }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTall = useIsTall();
  const isStacked = useIsNarrow() || isTall;

  return (
    <PressableCard
      tint={tint}
      onPress={onPress}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: LARGE_MIN_WIDTH * fontScale }}
      faceStyle={isStacked ? styles.stackedFace : styles.largeFace}
    >
      <Illustration source={illustration} size={isTall ? 96 : 40} />
      <AppText
        variant={isTall ? 'heading' : 'label'}
        color={tints[tint].text}
        style={styles.largeLabel}
      >
        {label}
      </AppText>
    </PressableCard>
  );
}

function SmallShortcut({ label, illustration, onPress }: ShortcutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTall = useIsTall();
  const isNarrow = useIsNarrow();

  return (
    <PressableCard
      onPress={onPress}
      style={{ flexGrow: 1, flexBasis: SMALL_MIN_WIDTH * fontScale }}
      faceStyle={styles.smallFace}
    >
      <Illustration source={illustration} size={isTall ? 56 : 28} />
      <AppText variant={isNarrow ? 'footnote' : 'caption'} weight="extraBold" isCentered>
        {label}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  largeFace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 70,
    paddingVertical: spacing.sm,
    paddingRight: 0,
    paddingLeft: spacing.sm,
  },
  largeLabel: { flexShrink: 1 },
  stackedFace: { alignItems: 'center', padding: spacing.sm },
  smallFace: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: spacing.xs + 2 },
});
