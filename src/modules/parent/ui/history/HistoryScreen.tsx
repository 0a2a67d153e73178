import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { TextField } from '@/components/TextField';
import { layout } from '@/components/layout';

import { EmptyHistory } from './EmptyHistory';
import { FlagFilter } from './FlagFilter';
import { HistoryList } from './HistoryList';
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
      <TextField
        label={t('parent.history.search')}
        placeholder={t('parent.history.search')}
        isLabelHidden
        value={searchInput}
        onChangeText={setSearchInput}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        containerStyle={layout.column}
      />
      <FlagFilter value={flag} onChange={setFlag} />
      <ParentQueryView
        query={history}
        skeleton={
          <View style={layout.column}>
            <Skeleton rowHeight={140} />
          </View>
        }
      >
        {({ entries, criteria }) =>
          entries.length > 0 ? (
            <HistoryList entries={entries} criteria={criteria} query={history} />
          ) : (
            <EmptyHistory criteria={criteria} onClear={clearCriteria} />
          )
        }
      </ParentQueryView>
    </Screen>
  );
}
