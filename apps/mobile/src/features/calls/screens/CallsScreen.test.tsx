import { screen, userEvent } from '@testing-library/react-native';

import type { Call } from '@/shared/services/calls';

import {
  createCallFixture,
  createIncomingCall,
  createOutgoingCall,
} from '../../../../testing/calls';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreen } from '../../../../testing/render';
import { CallsScreen } from './CallsScreen';

function createPhone(results: Call[] = []) {
  const phone = createCallFixture();
  phone.api.listCalls.mockResolvedValue({ results, next_cursor: null });
  return phone;
}

it('warns when notifications are denied', async () => {
  const phone = createPhone();
  phone.push.permission = 'denied';

  await renderScreen(CallsScreen, phone.renderOptions);

  expect(
    await screen.findByText('Notifications are off, so you may miss calls.'),
  ).toBeOnTheScreen();
});

it('merges consecutive missed calls from one person', async () => {
  const phone = createPhone([
    createIncomingCall({ id: 'second', state: 'cancelled' }),
    createIncomingCall({ id: 'first', state: 'unanswered' }),
  ]);

  await renderScreen(CallsScreen, phone.renderOptions);

  expect(await screen.findByText('(2)')).toBeOnTheScreen();
  expect(screen.getByText(/^Missed · /)).toBeOnTheScreen();
});

it.each<[Partial<Call>, RegExp]>([
  [{ state: 'unanswered' }, /^No answer · /],
  [
    { state: 'completed', answered_at: '2027-01-08T12:00:00Z', ended_at: '2027-01-08T12:12:00Z' },
    / · 12 min$/,
  ],
])('describes the outgoing call %j', async (overrides, expectedText) => {
  await renderScreen(CallsScreen, createPhone([createOutgoingCall(overrides)]).renderOptions);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the conversation from a row', async () => {
  const phone = createPhone([createIncomingCall({ state: 'declined' })]);
  const { onNavigate } = await renderScreen(CallsScreen, phone.renderOptions);

  await userEvent.press(await screen.findByText('Kenji Sato'));

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { conversationId: 'conversation-1' });
});

it('filters missed calls on the server', async () => {
  const phone = createPhone();
  await renderScreen(CallsScreen, phone.renderOptions);

  await userEvent.press(screen.getByRole('radio', { name: 'Missed' }));

  expect(await screen.findByText('No missed calls')).toBeOnTheScreen();
  expect(phone.api.listCalls).toHaveBeenCalledWith({ filter: 'missed' });
});

it('retries after an error', async () => {
  const phone = createPhone();
  phone.api.listCalls.mockRejectedValueOnce({ code: 'network_error' });
  await renderScreen(CallsScreen, phone.renderOptions);

  await pressButton('Try again');

  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
});
