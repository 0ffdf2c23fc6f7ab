import type { TextInputProps } from 'react-native';

/**
 * Autofill would offer the user's own details, and autocorrect rewrites names and drugs. No input has a
 * `maxLength`, which would silently cut pasted text: the schema reports the limit instead.
 */
export const TEXT_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies TextInputProps;

export const NAME_INPUT_PROPS = { ...TEXT_INPUT_PROPS, autoCapitalize: 'words' } satisfies TextInputProps;

/** Record numbers and rooms can hold letters, so they get the full keyboard. */
export const CODE_INPUT_PROPS = {
  ...TEXT_INPUT_PROPS,
  autoCapitalize: 'characters',
} satisfies TextInputProps;
