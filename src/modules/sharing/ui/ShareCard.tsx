import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useIsCompact } from '@/components/use-is-compact';
import { bubbleThemes, colors, radii, spacing, type ThemeId } from '@/theme/tokens';

import type { ShareContent } from '../data/open-share-card';
import { getExcerpt } from '../logic/excerpt';

type Props = { content: ShareContent; themeId: ThemeId };

const MAX_LARGE_TITLE_LENGTH = 60;

/** The whole card is in the content's language, since its reader may not share the app's. */
export function ShareCard({ content, themeId }: Props): ReactElement {
  const { kind, title, body, language } = content;
  const { t } = useTranslation(undefined, { lng: language });
  const isCompact = useIsCompact();
  const { fill, dark } = bubbleThemes[themeId];
  const textProps = { language, color: colors.onPrimary };
  return (
    <GradientPanel gradient={[fill, dark]} style={[styles.card, !isCompact && styles.tallCard]}>
      <AppText variant="caption" weight="extraBold" {...textProps}>
        {t(`sharing.card.${kind}`)}
      </AppText>
      {title !== '' && (
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          {...textProps}
        >
          {title}
        </AppText>
      )}
      <View style={styles.excerpt}>
        <AppText variant="answer" language={language}>
          {getExcerpt(body, language)}
        </AppText>
      </View>
      <View style={styles.footer}>
        <View style={layout.fill}>
          <AppText
            variant="heading"
            weight="black"
            {...textProps}
            language="en"
            style={styles.name}
          >
            {t('common.appName')}
          </AppText>
          <AppText variant="footnote" {...textProps}>
            {t('sharing.card.aiNotice')}
          </AppText>
        </View>
        <Mascot pose="celebrating" size={isCompact ? 96 : 132} />
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 20 },
  tallCard: { minHeight: 440 },
  excerpt: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  footer: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end' },
  name: { fontSize: 24, lineHeight: 30 },
});
