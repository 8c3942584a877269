import { I18nManager } from 'react-native';

/** Aligns a `TextInput` to the start edge. Unlike that of `Text`, its alignment is not mirrored. */
export function getInputAlignment(): 'right' | undefined {
  return I18nManager.isRTL ? 'right' : undefined;
}
