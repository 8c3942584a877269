import { fireEventAsync, screen } from '@testing-library/react-native';

export { pressButton } from './pressButton';

export function fillField(label: string | RegExp, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}
