import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';

import { WordDefinition } from './WordDefinition';
import { WordPicker } from './WordPicker';
import { getSelectedWord, type WordSelection } from '../logic/word-selection';

type Props = { selection: WordSelection; sourceMessageId: string | null; onClose: () => void };

/** The meaning of a word of an answer, or the picker that leads to it. */
export function MeaningSheet({ selection, sourceMessageId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(selection.range);
  const word = range && getSelectedWord(selection, range);
  return (
    <Sheet
      title={word ? t('words.meaningOf', { term: word.term }) : t('words.lookup.title')}
      isTitleHidden
      onClose={onClose}
    >
      {word ? (
        <WordDefinition
          word={word}
          sourceMessageId={sourceMessageId}
          onLookUpAnother={() => setRange(null)}
        />
      ) : (
        <WordPicker
          text={selection.text}
          language={selection.language}
          onPick={setRange}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
