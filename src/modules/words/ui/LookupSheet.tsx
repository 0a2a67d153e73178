import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { countCharacters } from '@/domain/text';
import { useAppLanguage } from '@/i18n/i18n';
import { checkKeywords } from '@/modules/safety/logic/keyword-filter';
import { colors } from '@/theme/tokens';

import { WordDefinition } from './WordDefinition';
import { getTermLanguage, isTermTooLong, MAX_TERM_LENGTH } from '../logic/lookup-rules';
import { cleanTerm } from '../logic/term-key';
import type { SelectedWord } from '../logic/word-selection';

type Props = { onClose: () => void };

/** Looks up a word that the child types. */
export function LookupSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [word, setWord] = useState<SelectedWord | null>(null);
  return (
    <Sheet title={t('words.lookup.title')} isTitleHidden={word !== null} onClose={onClose}>
      {word ? (
        <WordDefinition word={word} sourceMessageId={null} onLookUpAnother={() => setWord(null)} />
      ) : (
        <LookupForm onSubmit={setWord} />
      )}
    </Sheet>
  );
}

function LookupForm({ onSubmit }: { onSubmit: (word: SelectedWord) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [selectedLanguage, setSelectedLanguage] = useState(useAppLanguage());

  const term = cleanTerm(text);
  // A call for help is answered on the device, so the server's length limit does not apply.
  const isRefused = isTermTooLong(term) && checkKeywords(term).verdict !== 'support';
  const lengthError = isRefused
    ? t('words.lookup.tooLong', { length: countCharacters(term), limit: MAX_TERM_LENGTH })
    : undefined;
  const isValid = term !== '' && !isRefused;

  function submitTerm(): void {
    if (isValid) {
      onSubmit({ term, language: getTermLanguage(term, selectedLanguage), sentence: '' });
    }
  }

  return (
    <>
      <TextField
        isLabelHidden
        autoFocus
        autoCapitalize="none"
        enterKeyHint="search"
        label={t('words.lookup.fieldLabel')}
        placeholder={t('words.lookup.placeholder')}
        value={text}
        error={lengthError}
        onChangeText={setText}
        onSubmitEditing={submitTerm}
      />
      <LanguageSwitch value={selectedLanguage} onChange={setSelectedLanguage} />
      <Button
        icon={Search}
        label={t('words.lookup.submit')}
        isDisabled={!isValid}
        onPress={submitTerm}
      />
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('words.lookup.parentNotice')}
      </AppText>
    </>
  );
}
