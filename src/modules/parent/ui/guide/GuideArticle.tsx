import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IllustrationTile } from '@/components/Illustration';
import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import {
  FREE_DAILY_MESSAGE_LIMIT,
  getThreadLimit,
  WELCOME_DAILY_MESSAGE_LIMIT,
} from '@/modules/premium/logic/plan-limits';
import { SupportSheet } from '@/modules/safety/ui/SupportSheet';
import { colors, spacing, tints } from '@/theme/tokens';

import type { Article } from './articles';

type Props = { article: Article };

interface Passage {
  title: string;
  body: string;
}

const PLAN_LIMITS = {
  freeMessages: FREE_DAILY_MESSAGE_LIMIT,
  welcomeMessages: WELCOME_DAILY_MESSAGE_LIMIT,
  freeThreads: getThreadLimit(false),
  premiumThreads: getThreadLimit(true),
};

export function GuideArticle({ article }: Props): ReactElement {
  const { id, illustration, tint, isNumbered } = article;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { title, summary, points, note } = t(`parent.guide.articles.${id}`, {
    returnObjects: true,
    ...PLAN_LIMITS,
  });
  return (
    <>
      <View style={styles.introduction}>
        <IllustrationTile source={illustration} tint={tint} size={72} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {summary}
        </AppText>
      </View>
      {id === 'support' && <HelplineButton />}
      <Card style={styles.points}>
        {Object.values<Passage>(points).map((point, index) => (
          <View key={point.title} style={styles.point}>
            {isNumbered && !hasLargeText && <Pill label={String(index + 1)} tint={tint} />}
            <PassageText passage={point} />
          </View>
        ))}
      </Card>
      {id === 'licenses' && (
        <Button
          variant="secondary"
          icon={ScrollText}
          label={t('parent.guide.notices')}
          onPress={() => router.navigate('/parent/notices')}
        />
      )}
      <Card tint={tint} style={styles.point}>
        <PassageText passage={note} titleColor={tints[tint].text} />
      </Card>
    </>
  );
}

type PassageTextProps = { passage: Passage; titleColor?: string };

function PassageText({ passage, titleColor }: PassageTextProps): ReactElement {
  return (
    <View style={[layout.fill, styles.passage]}>
      <AppText role="heading" variant="label" color={titleColor}>
        {passage.title}
      </AppText>
      <AppText style={styles.body}>{passage.body}</AppText>
    </View>
  );
}

function HelplineButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('parent.guide.showHelplines')}
        icon={Phone}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SupportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  points: { gap: 20 },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  passage: { gap: spacing.xs },
  body: { fontSize: 16 },
});
