import { screen, userEvent } from '@testing-library/react-native';

import { createMockMessaging } from '../../../../testing/mockMessaging';
import { renderScreen } from '../../../../testing/render';
import { pressButton } from '../../../../testing/pressButton';
import { ReportScreen } from './ReportScreen';

async function renderReport() {
  const messaging = createMockMessaging();
  const params = {
    userId: 'user-kenji',
    displayName: 'Kenji Sato',
    conversationId: 'conversation-1',
  };
  await renderScreen(ReportScreen, { params, services: { messaging } });
  return messaging.contacts.reportUser;
}

describe('ReportScreen', () => {
  it('attaches no messages by default', async () => {
    const reportUser = await renderReport();

    await userEvent.press(screen.getByRole('radio', { name: 'Abuse or harassment' }));
    await pressButton('Send report');

    expect(reportUser).toHaveBeenCalledWith({ userId: 'user-kenji', reason: 'abuse', note: '' });
  });

  it('attaches messages with consent', async () => {
    const reportUser = await renderReport();

    await userEvent.press(screen.getByRole('switch', { name: 'Include the last 10 messages' }));
    await pressButton('Send report');

    expect(reportUser).toHaveBeenCalledWith(
      expect.objectContaining({ attachedConversationId: 'conversation-1' }),
    );
  });

  it('keeps the note after a failure', async () => {
    const reportUser = await renderReport();
    reportUser.mockRejectedValue({ code: 'network_error' });

    await userEvent.paste(screen.getByLabelText(/What happened/), 'Repeated adverts');
    await pressButton('Send report');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/What happened/)).toHaveDisplayValue('Repeated adverts');
  });
});
