import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListenButton } from '@/components/ListenButton';
import { layout } from '@/components/layout';
import type { Language } from '@/domain/enums';
import type { TextVariant } from '@/theme/typography';

type Props = {
  text: string;
  language: Language;
  variant: TextVariant;
  /** Follows the Listen button. */
  children?: ReactNode;
};

/** Bundled text in paragraphs, above its Listen button. */
export function SpokenMessage({ text, language, variant, children }: Props): ReactElement {
  return (
    <View style={layout.stack}>
      {text.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} variant={variant} language={language}>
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
