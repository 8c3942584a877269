import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createIncomingCall } from '../../testing/calls';
import { createTestConversation } from '../../testing/chatFactories';
import { openLink, suspendApp } from '../../testing/device';
import { pressButton } from '../../testing/pressButton';
import { createAppFixture, launchLockedApp } from '../../testing/renderApp';
import { getHostAncestors } from '../../testing/tree';

const LOCK_DELAY_MS = 60_000;

const getButtonLabels = () =>
  screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);

async function launchAndUnlockApp() {
  const fixture = await launchLockedApp();
  fixture.authenticate.mockResolvedValueOnce(true);
  await pressButton('Unlock');
  return fixture;
}

it('shows no content until the preference has loaded', async () => {
  const getItem = jest.mocked(AsyncStorage.getItem);

  await getItem.withImplementation(
    () => new Promise(() => {}),
    async () => {
      await createAppFixture().launchApp();
    },
  );

  expect(getButtonLabels()).toEqual([]);
});

it('offers a screen reader only the Unlock button', async () => {
  await launchLockedApp();

  expect(getButtonLabels()).toEqual(['Unlock']);
});

it('hides the app in the app switcher', async () => {
  const { appWindow } = await launchLockedApp();

  expect(appWindow.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
});

it('hides an open dialog', async () => {
  await launchAndUnlockApp();
  await pressButton(/Kenji Sato/);
  await pressButton('More options');
  await pressButton('Block');

  await suspendApp(LOCK_DELAY_MS);

  expect(getButtonLabels()).toEqual(['Unlock']);
});

it('leaves a conversation unread that a notification opens under the lock', async () => {
  const { messaging, push } = await launchLockedApp();
  const data = { conversationId: createTestConversation().id };
  await push.showNotification({ id: 'message-1', title: '', body: '', data });

  await act(async () => push.tapLatestNotification());

  expect(messaging.conversations.markRead).not.toHaveBeenCalled();
});

describe('an incoming call', () => {
  let call: ReturnType<typeof createAppFixture>['call'];
  const ringPhone = () => act(async () => void call.events.emit('call.ring', createIncomingCall()));

  afterEach(() => act(async () => call.calls.getOpenSession()?.hangUp()));

  it('can be answered while locked', async () => {
    ({ call } = await launchLockedApp());
    await ringPhone();

    await pressButton('Accept');

    expect(call.api.answerCall).toHaveBeenCalled();
  });

  it('keeps the screen beneath it invisible', async () => {
    ({ call } = await launchLockedApp());

    await ringPhone();

    const searchField = screen.getByPlaceholderText('Search', { includeHiddenElements: true });
    const opacities = getHostAncestors(searchField).map(
      ({ props }) => StyleSheet.flatten(props.style)?.opacity,
    );
    expect(opacities).toContain(0);
  });

  it('returns to the lock when it is declined', async () => {
    ({ call } = await launchLockedApp());
    await ringPhone();

    await pressButton('Decline');

    expect(getButtonLabels()).toEqual(['Unlock']);
  });

  it('returns to the lock when it is minimised', async () => {
    ({ call } = await launchLockedApp());
    await ringPhone();
    await pressButton('Accept');

    await pressButton('Minimise');

    expect(getButtonLabels()).toEqual(['Unlock']);
  });

  it('does not uncover a meeting', async () => {
    ({ call } = await launchAndUnlockApp());
    await openLink('conclave://j/abc');
    await pressButton('Join meeting');
    await suspendApp(LOCK_DELAY_MS);

    await ringPhone();

    expect(getButtonLabels()).toEqual(['Unlock']);
  });
});
