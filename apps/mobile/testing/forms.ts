import { fireEventAsync, screen } from '@testing-library/react-native';

export function fillField(label: string | RegExp, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
