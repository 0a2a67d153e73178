import type { BlockReason, Language } from '@/domain/enums';
import { resources } from '@/i18n/resources';

/** Returns the bundled reply to a blocked question, in the question's `language`. */
export function getRedirectText(blockReason: BlockReason, language: Language): string {
  return resources[language].translation.safety.redirects[blockReason];
}
