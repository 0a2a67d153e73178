import type { TextInputProps } from 'react-native';

/** Keeps the keyboard from rewriting recovery words or adding them to its dictionary. */
export const SECRET_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
} as const satisfies TextInputProps;
