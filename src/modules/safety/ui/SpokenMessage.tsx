import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import type { Language } from '@/domain/enums';

type Props = {
  text: string;
  language: Language;
  /** Follows the Listen button. */
  children?: ReactNode;
};

/** Bundled text in paragraphs, above its Listen button. */
export function SpokenMessage({ text, language, children }: Props): ReactElement {
  return (
    <View style={layout.stack}>
      {text.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} variant="answer" language={language}>
          {paragraph}
        </AppText>
      ))}
      <View style={layout.wrappingRow}>
        <ListenButton text={text} language={language} />
        {children}
      </View>
    </View>
  );
}
