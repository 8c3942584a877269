import { I18nManager } from 'react-native';

/** The sign of a horizontal translation towards the end edge. Transforms are not mirrored in RTL. */
export function getDirectionSign(): 1 | -1 {
  return I18nManager.isRTL ? -1 : 1;
}
