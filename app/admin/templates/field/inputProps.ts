import { Platform, type TextInputProps } from 'react-native';

export const SIGNED_NUMBER_INPUT_PROPS = {
  // The numeric keypads of iOS have no minus sign.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  maxLength: 12,
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies TextInputProps;
