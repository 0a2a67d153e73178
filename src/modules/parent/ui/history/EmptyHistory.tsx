import herb from '@iconify-icons/fluent-emoji-flat/herb';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IllustrationTile } from '@/components/Illustration';
import { StateView } from '@/components/StateView';

import type { HistoryCriteria } from '../../logic/history-entry';
import { STATE_PICTURE_SIZE } from '../ParentQueryView';
import { openArticle } from '../guide/articles';

type Props = { criteria: HistoryCriteria; onClear: () => void };

const PICTURES = {
  all: { source: speechBalloon, tint: 'blue' },
  search: { source: magnifyingGlass, tint: 'violet' },
  support: { source: herb, tint: 'green' },
  blocked: { source: herb, tint: 'green' },
  reported: { source: herb, tint: 'green' },
} as const;

export function EmptyHistory({ criteria, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  const cause = criteria.searchTerms.length > 0 ? 'search' : (criteria.flag ?? 'all');
  return (
    <StateView
      picture={<IllustrationTile {...PICTURES[cause]} size={STATE_PICTURE_SIZE} />}
      title={t(`parent.history.empty.${cause}.title`)}
      message={t(`parent.history.empty.${cause}.message`)}
    >
      {cause === 'all' ? (
        <Button
          label={t('parent.history.readTips')}
          variant="secondary"
          onPress={() => openArticle('together')}
        />
      ) : (
        <Button label={t('parent.history.showAll')} variant="secondary" onPress={onClear} />
      )}
    </StateView>
  );
}
