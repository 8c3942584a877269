import { I18nManager } from 'react-native';

import { layoutDirection } from './layoutDirection';

it.each([
  ['rtl', true],
  ['ltr', false],
] as const)('sets %s whatever the system language is', (direction, isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.set(direction);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});
