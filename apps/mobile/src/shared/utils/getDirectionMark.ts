import { I18nManager } from 'react-native';

/** A prefix that keeps a sentence in the layout's direction when it starts with a foreign name. */
export function getDirectionMark(): string {
  return I18nManager.isRTL ? '\u200F' : '\u200E';
}
