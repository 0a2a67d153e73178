import { useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IllustrationTile } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { colors } from '@/theme/tokens';

import { GuideArticle } from './GuideArticle';
import { ARTICLES, openArticle, type Article } from './articles';

/** Shows the article that the `article` parameter names, or the list of articles. */
export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ article?: string }>();
  const currentArticle = ARTICLES.find(({ id }) => id === params.article);
  return (
    <Screen header={<ScreenHeader title={t('parent.guide.title')} />}>
      {currentArticle ? (
        <GuideArticle article={currentArticle} />
      ) : (
        ARTICLES.map((article) => <ArticleLink key={article.id} article={article} />)
      )}
    </Screen>
  );
}

function ArticleLink({ article: { id, illustration, tint } }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <PressableCard faceStyle={layout.row} onPress={() => openArticle(id)}>
      {!hasLargeText && <IllustrationTile source={illustration} tint={tint} size={52} />}
      <View style={layout.fill}>
        <AppText variant="label">{t(`parent.guide.articles.${id}.title`)}</AppText>
        <AppText variant="caption" weight="regular" color={colors.textSecondary}>
          {t(`parent.guide.articles.${id}.summary`)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={20} />
    </PressableCard>
  );
}
