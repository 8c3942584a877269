import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createIncomingCall } from '../../testing/calls';
import { openLink, pressHardwareBack } from '../../testing/device';
import { pressButton } from '../../testing/pressButton';
import { createAppFixture, launchLockedApp } from '../../testing/renderApp';

const queryChatsHeading = () => screen.queryByRole('heading', { name: 'Chats' });

async function openConversation() {
  await createAppFixture().launchApp();
  await pressButton(/Kenji Sato/);
}

async function openUnsavedForm() {
  await createAppFixture().launchApp();
  await pressButton('New group');
  await userEvent.press(await screen.findByRole('checkbox', { name: /Kenji Sato/ }));
}

it('exits the app from the tabs', async () => {
  await createAppFixture().launchApp();

  await pressHardwareBack();

  expect(BackHandler.exitApp).toHaveBeenCalled();
});

it('returns to the previous screen', async () => {
  await openConversation();

  await pressHardwareBack();

  expect(queryChatsHeading()).toBeOnTheScreen();
});

it('closes a sheet and keeps its screen', async () => {
  await openConversation();
  await pressButton('More options');

  await pressHardwareBack();

  expect(screen.getByPlaceholderText('Message')).toBeOnTheScreen();
});

it('asks before it discards a form', async () => {
  await openUnsavedForm();

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('cancels a dialog and keeps the form', async () => {
  await openUnsavedForm();
  await pressButton('Back');

  await pressHardwareBack();

  expect(screen.getByRole('checkbox', { name: /Kenji Sato/ })).toBeChecked();
});

it('minimises the meeting room without leaving the meeting', async () => {
  await createAppFixture().launchApp();
  await openLink('conclave://j/abc');
  await pressButton('Join meeting');
  await screen.findByRole('button', { name: 'Minimise' });

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Return to meeting' })).toBeOnTheScreen();
});

it('minimises a ringing call without declining it', async () => {
  const { call, launchApp } = createAppFixture();
  await launchApp();
  await act(async () => void call.events.emit('call.ring', createIncomingCall()));

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Return to call' })).toBeOnTheScreen();
  await act(async () => call.calls.getOpenSession()?.hangUp());
});

it('exits a locked app instead of navigating under the lock', async () => {
  await launchLockedApp();
  await openLink('conclave://j/abc');

  await pressHardwareBack();

  expect(BackHandler.exitApp).toHaveBeenCalled();
});
