import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderElement } from '../../../../../testing/render';
import { MessageText } from './MessageText';

it('opens an invite link of the own server in Pre-join', async () => {
  const { onNavigate } = await renderElement(<MessageText text="https://conclave.test/j/abc" />);

  await userEvent.press(screen.getByRole('link'));

  expect(onNavigate).toHaveBeenCalledWith('PreJoin', {
    inviteToken: 'abc',
    server: 'https://conclave.test',
  });
});

it('opens a similar link of another host in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderElement(<MessageText text="https://video.example/j/123" />);

  await userEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://video.example/j/123');
});
