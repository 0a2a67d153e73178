import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { ListenButton } from '@/components/ListenButton';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors, type ButtonColors } from '@/components/button-variants';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { isPreReader } from '@/modules/profile/logic/profile-rules';
import { useReadAloud } from '@/services/speech/read-aloud';
import { colors, radii, spacing, tints } from '@/theme/tokens';

import { useChat } from './chat-context';
import { useSender } from '../data/use-sender';
import type { Suggestion } from '../logic/suggestions';

/** A `card` is a starter, a `pill` a follow-up and a `choice` the next step of an adventure. */
type Appearance = 'card' | 'pill' | 'choice';

type Props = { suggestions: Suggestion[]; appearance: Appearance };

const COLORS: Record<Appearance, ButtonColors> = {
  card: getButtonColors('neutral', false),
  pill: { fill: colors.surface, edge: tints.violet.border, text: tints.violet.text },
  choice: getButtonColors('violet', false),
};

/** Each suggestion sends with one tap, and has a Listen button for a child who cannot read. */
export function SuggestionList({ suggestions, appearance }: Props): ReactElement {
  const { ageBracket } = useProfile();
  return (
    <View style={styles.list}>
      {suggestions.map((suggestion) => (
        <View key={suggestion.text} style={styles.row}>
          <SuggestionButton suggestion={suggestion} appearance={appearance} />
          <ListenButton
            isCompact
            variant={isPreReader(ageBracket) ? 'green' : 'quiet'}
            text={suggestion.text}
            language={suggestion.language}
          />
        </View>
      ))}
    </View>
  );
}

type ButtonProps = { suggestion: Suggestion; appearance: Appearance };

function SuggestionButton({ suggestion, appearance }: ButtonProps): ReactElement {
  const { reference, canSend } = useChat();
  const { sendText } = useSender();
  const { stop: stopSpeaking } = useReadAloud();
  const { text, language, illustration } = suggestion;
  const buttonColors = canSend ? COLORS[appearance] : getButtonColors('neutral', true);
  const isPill = appearance === 'pill';
  const showsIcons = !useHasLargeText();

  function handlePress(): void {
    stopSpeaking();
    sendText(reference, text, language);
  }

  return (
    <RaisedPressable
      disabled={!canSend}
      onPress={handlePress}
      colors={buttonColors}
      radius={isPill ? spacing.xl : radii.button}
      style={isPill ? styles.shrinking : layout.fill}
      faceStyle={[styles.face, !isPill && styles.tallFace]}
    >
      {showsIcons && illustration && <Illustration source={illustration} size={isPill ? 24 : 32} />}
      {showsIcons && !illustration && isPill && (
        <Icon icon={Sparkles} size={18} color={buttonColors.text} />
      )}
      <AppText
        variant="label"
        color={buttonColors.text}
        language={language}
        style={[styles.label, !isPill && layout.fill]}
      >
        {text}
      </AppText>
      {showsIcons && appearance === 'choice' && (
        <Icon icon={ArrowRight} size={20} color={buttonColors.text} />
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  shrinking: { flexShrink: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
  },
  tallFace: { minHeight: 52 },
  label: { flexShrink: 1, fontSize: 16, lineHeight: 21 },
});
