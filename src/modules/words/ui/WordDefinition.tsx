import BookSearch from 'lucide-react-native/icons/book-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { ErrorState } from '@/components/StateView';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import type { BlockReason, Language } from '@/domain/enums';
import { useNarration } from '@/modules/profile/ui/use-narration';
import { getRedirectText } from '@/modules/safety/logic/redirect-text';
import { BlockedReply } from '@/modules/safety/ui/BlockedReply';
import { SupportPanel } from '@/modules/safety/ui/SupportPanel';
import { spacing } from '@/theme/tokens';

import { MeaningDetails } from './MeaningDetails';
import { OfflineError, useDefinition } from '../data/lookup.queries';
import type { SelectedWord } from '../logic/word-selection';

type WordProps = { word: SelectedWord; sourceMessageId: string | null };
type Props = WordProps & { onLookUpAnother: () => void };

/** A sheet's content: a tricky word's meaning at once, or each state of a look-up. */
export function WordDefinition({ onLookUpAnother, ...wordProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { meaning } = wordProps.word;
  return (
    <View style={styles.container}>
      {meaning === undefined ? (
        <LookupResult {...wordProps} />
      ) : (
        <MeaningDetails {...wordProps} meaning={meaning} />
      )}
      <Button
        size="small"
        variant="plain"
        icon={BookSearch}
        label={t('words.lookup.another')}
        onPress={onLookUpAnother}
      />
    </View>
  );
}

function LookupResult({ word, sourceMessageId }: WordProps): ReactElement {
  const { t } = useTranslation();
  const { data: definition, error, refetch } = useDefinition(word);

  if (definition?.blockReason) {
    return <BlockedLookup blockReason={definition.blockReason} language={word.language} />;
  }
  if (definition) {
    return (
      <MeaningDetails word={word} meaning={definition.meaning} sourceMessageId={sourceMessageId} />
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
  return (
    <View style={layout.row}>
      <Mascot pose="thinking" size={96} />
      <View style={layout.fill}>
        <Skeleton rowCount={3} rowHeight={28} />
      </View>
    </View>
  );
}

type BlockedLookupProps = { blockReason: BlockReason; language: Language };

function BlockedLookup({ blockReason, language }: BlockedLookupProps): ReactElement {
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  useNarration(getRedirectText(blockReason, language), language);
  return (
    <View style={layout.stack}>
      {isSupportOpen ? (
        <SupportPanel language={language} />
      ) : (
        <>
          <View style={styles.mascot}>
            <Mascot pose="caring" size={80} />
          </View>
          <BlockedReply
            blockReason={blockReason}
            language={language}
            onOpenSupport={() => setIsSupportOpen(true)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: -spacing.md },
  mascot: { alignItems: 'center' },
});
