import { useProfile } from '@/modules/profile/data/profile.queries';
import { isPreReader } from '@/modules/profile/logic/profile-rules';
import type { TextVariant } from '@/theme/typography';

export function useAnswerVariant(): TextVariant {
  return isPreReader(useProfile().ageBracket) ? 'answerLarge' : 'answer';
}
