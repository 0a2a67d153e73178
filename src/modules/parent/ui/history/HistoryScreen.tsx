import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/font-scale';
import { layout } from '@/components/layout';

import { EmptyHistory } from './EmptyHistory';
import { FlagFilter } from './FlagFilter';
import { HistoryList } from './HistoryList';
import { SearchField } from './SearchField';
import { useHistory } from '../../data/history.queries';
import { FLAGS, type Flag } from '../../logic/flags';
import { parseSearchTerms } from '../../logic/search-terms';
import { ParentQueryView } from '../ParentQueryView';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ flag?: string }>();
  const [searchInput, setSearchInput] = useState('');

  const flag = FLAGS.find((knownFlag) => knownFlag === params.flag);
  const history = useHistory({ flag, searchTerms: parseSearchTerms(searchInput) });

  function setFlag(nextFlag: Flag | undefined): void {
    router.setParams({ flag: nextFlag });
  }

  function clearCriteria(): void {
    setSearchInput('');
    setFlag(undefined);
  }

  return (
    <Screen header={<ScreenHeader title={t('parent.history.title')} />} hasOwnScrolling>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <SearchField value={searchInput} onChange={setSearchInput} />
        <FlagFilter value={flag} onChange={setFlag} />
      </MaxFontScaleContext>
      {history.data?.entries.length ? (
        <HistoryList {...history.data} query={history} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.column, layout.grow]}
        >
          <ParentQueryView query={history} skeleton={<Skeleton rowHeight={140} />}>
            {({ criteria }) => <EmptyHistory criteria={criteria} onClear={clearCriteria} />}
          </ParentQueryView>
        </ScrollView>
      )}
    </Screen>
  );
}
