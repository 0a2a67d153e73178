import BookSearch from 'lucide-react-native/icons/book-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import type { AnswerContent, WordSelection } from '../logic/word-selection';

type Props = AnswerContent & { onSelectWord: (selection: WordSelection) => void };

/** Lets the child pick any word of an answer. */
export function LookUpButton({ onSelectWord, ...answer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="quiet"
      icon={BookSearch}
      label={t('words.lookup.title')}
      onPress={() => onSelectWord({ ...answer, range: null })}
    />
  );
}
