import { I18n, type TranslateOptions } from 'i18n-js';

import * as en from './en';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms ? Key : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TextKey = KeyPath<typeof en>;

const i18n = new I18n({ en: { ...en } });

/** Returns the user's text for `key`. `values` fills `%{name}` placeholders, and `count` selects a plural. */
export function translate(key: TextKey, values?: TranslateOptions): string {
  return i18n.t(key, values);
}
