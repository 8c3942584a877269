import { screen, userEvent } from '@testing-library/react-native';

import { createMeetingFixture } from '../../../../testing/meetings';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreen } from '../../../../testing/render';
import { ReportGuestScreen } from './ReportGuestScreen';

it('reports the guest with the chosen reason', async () => {
  const { http, renderOptions } = createMeetingFixture();
  const params = { meetingId: 'meeting-1', participantId: 'guest-1', name: 'Guest A' };
  await renderScreen(ReportGuestScreen, { ...renderOptions, params });

  await userEvent.press(screen.getByRole('radio', { name: 'Abuse or harassment' }));
  await pressButton('Send report');

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  expect(http.post).toHaveBeenCalledWith('/meetings/meeting-1/participants/guest-1/reports', {
    reason: 'abuse',
    note: '',
  });
});
