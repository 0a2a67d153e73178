import BookSearch from 'lucide-react-native/icons/book-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Skeleton } from '@/components/Skeleton';
import { ErrorState } from '@/components/StateView';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { ReportForm } from '@/modules/reports/ui/ReportForm';
import { ReportableAnswer } from '@/modules/reports/ui/ReportableAnswer';
import { spacing } from '@/theme/tokens';

import { BlockedLookup } from './BlockedLookup';
import { MeaningDetails } from './MeaningDetails';
import { OfflineError, useDefinition } from '../data/lookup.queries';
import { getMeaningReportTarget } from '../data/word.mutations';
import type { SelectedWord } from '../logic/word-selection';

type Props = { word: SelectedWord; sourceMessageId: string | null; onLookUpAnother: () => void };

/** A sheet's content: a word's meaning, or each other state of its look-up. */
export function WordDefinition({ word, sourceMessageId, onLookUpAnother }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: definition, error, refetch } = useDefinition(word);
  const [isReporting, setIsReporting] = useState(false);

  function renderResult(): ReactElement {
    if (definition?.blockReason) {
      return <BlockedLookup blockReason={definition.blockReason} language={word.language} />;
    }
    if (definition) {
      return (
        <ReportableAnswer answer={definition.meaning}>
          <MeaningDetails
            word={word}
            meaning={definition.meaning}
            sourceMessageId={sourceMessageId}
            onReport={() => setIsReporting(true)}
          />
        </ReportableAnswer>
      );
    }
    if (error) {
      const cause = error instanceof OfflineError ? 'offline' : 'failed';
      return (
        <ErrorState
          title={t(`words.lookup.${cause}.title`)}
          message={t(`words.lookup.${cause}.message`)}
          onRetry={() => void refetch()}
        />
      );
    }
    return <MeaningSkeleton />;
  }

  // The form replaces this sheet's content, because iOS presents one modal at a time.
  if (definition && isReporting) {
    const target = getMeaningReportTarget({ ...word, meaning: definition.meaning });
    return <ReportForm target={target} onClose={() => setIsReporting(false)} />;
  }

  return (
    <View style={styles.container}>
      {renderResult()}
      <Button
        size="small"
        variant="plain"
        icon={BookSearch}
        label={t('words.lookup.another')}
        onPress={onLookUpAnother}
      />
      <DoubleTapGuard />
    </View>
  );
}

function MeaningSkeleton(): ReactElement {
  return (
    <View style={layout.row}>
      <Mascot pose="thinking" size={96} />
      <View style={layout.fill}>
        <Skeleton rowCount={3} rowHeight={28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: -spacing.md },
});
