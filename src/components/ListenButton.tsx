import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/enums';
import { useIsSpeaking, useReadAloud } from '@/services/speech/read-aloud';

import { Button } from './Button';
import { IconButton } from './IconButton';
import type { ButtonVariant } from './button-variants';

type Props = {
  text: string;
  language: Language;
  /** Shows only the icon; screen readers then hear which text it reads. */
  isCompact?: boolean;
  variant?: ButtonVariant;
};

/** Reads `text` aloud, or stops reading it. */
export function ListenButton({
  text,
  language,
  isCompact = false,
  variant = 'green',
}: Props): ReactElement {
  const { t } = useTranslation();
  const { speak, stop } = useReadAloud();
  const isSpeaking = useIsSpeaking(text);

  const idleLabel = isCompact ? t('common.speech.listenTo', { text }) : t('common.speech.listen');
  const buttonProps = {
    variant,
    icon: isSpeaking ? Square : Volume2,
    label: isSpeaking ? t('common.speech.stop') : idleLabel,
    onPress: isSpeaking ? stop : () => void speak(text, language),
  };
  return isCompact ? <IconButton {...buttonProps} /> : <Button size="small" {...buttonProps} />;
}
