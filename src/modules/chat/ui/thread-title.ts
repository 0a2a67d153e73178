import type { TFunction } from 'i18next';

import type { Thread } from '@/database/schema/chat';

/** A thread has no title until a question is answered, so a hidden question never becomes one. */
export function getThreadTitle(
  { mode, title }: Pick<Thread, 'mode' | 'title'>,
  t: TFunction
): string {
  return title || (mode === 'ask' ? t('chat.untitled') : t(`common.modes.${mode}`));
}
