import { act, screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { createTestConversation } from '../../testing/chatFactories';
import { openLink, suspendApp } from '../../testing/device';
import { pressButton } from '../../testing/pressButton';
import { createAppFixture } from '../../testing/renderApp';

const INVITE_URL = 'https://conclave.test/j/abc';
const MESSAGE_DATA = { conversationId: createTestConversation().id };
const SIGNED_OUT = { status: 'signedOut', hint: null, reason: null } as const;

const findJoinButton = () => screen.findByRole('button', { name: 'Join meeting' });
const findComposer = () => screen.findByPlaceholderText('Message');

beforeEach(() => {
  jest.mocked(getLinkingURL).mockReturnValue(null);
  jest.mocked(clearInitialURL).mockImplementation(() => {
    jest.mocked(getLinkingURL).mockReturnValue(null);
  });
});

describe('an invite link', () => {
  it.each([INVITE_URL, 'conclave://j/abc', 'conclave://j/abc?server=https%3A%2F%2Fconclave.test'])(
    'opens Pre-join from a cold start with %s',
    async (url) => {
      jest.mocked(getLinkingURL).mockReturnValue(url);

      await createAppFixture().launchApp();

      expect(await findJoinButton()).toBeOnTheScreen();
    },
  );

  it('leads back to the tabs after a cold start', async () => {
    jest.mocked(getLinkingURL).mockReturnValue(INVITE_URL);
    await createAppFixture().launchApp();
    await findJoinButton();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });

  it('opens Pre-join while the app runs', async () => {
    await createAppFixture().launchApp();

    await openLink(INVITE_URL);

    expect(await findJoinButton()).toBeOnTheScreen();
  });

  it('continues for a guest after Consent', async () => {
    const { launchApp, setSession } = createAppFixture();
    jest.mocked(getLinkingURL).mockReturnValue('https://other.test/j/abc');
    await setSession({ status: 'consentRequired' });
    await launchApp();

    await setSession(SIGNED_OUT);

    expect(await screen.findByRole('heading', { name: /other\.test/ })).toBeOnTheScreen();
  });

  it('is not opened again when Android recreates the activity', async () => {
    const { launchApp } = createAppFixture();
    jest.mocked(getLinkingURL).mockReturnValue(INVITE_URL);
    await launchApp();
    await findJoinButton();

    await screen.unmountAsync();
    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  it.each([
    ['a message', MESSAGE_DATA, findComposer],
    ['a reminder', { meetingId: 'meeting-1' }, findJoinButton],
    [
      'a missed call',
      { missedCallId: 'call-1' },
      () => screen.findByRole('heading', { name: 'Calls' }),
    ],
  ])('opens %s from a cold start', async (_, data, findTarget) => {
    const { launchApp, push } = createAppFixture();
    push.launchData = data;

    await launchApp();

    expect(await findTarget()).toBeOnTheScreen();
  });

  it('opens a message while the app runs', async () => {
    const { launchApp, push } = createAppFixture();
    await launchApp();
    await push.showNotification({ id: 'message-1', title: '', body: '', data: MESSAGE_DATA });

    await act(async () => push.tapLatestNotification());

    expect(await findComposer()).toBeOnTheScreen();
  });
});

it('checks the socket when the app resumes', async () => {
  const { launchApp, realtime } = createAppFixture();
  await launchApp();

  await suspendApp();

  expect(realtime.checkConnection).toHaveBeenCalledTimes(1);
});

it('dismisses the alert of a push when the app resumes', async () => {
  const { launchApp, push } = createAppFixture();
  await launchApp();
  push.hasPushAlert = true;

  await suspendApp();

  expect(push.hasPushAlert).toBe(false);
});

it('dismisses every notification at sign-out', async () => {
  const { launchApp, push, setSession } = createAppFixture();
  await launchApp();
  await push.showNotification({ id: 'message-1', title: '', body: '', data: MESSAGE_DATA });

  await setSession(SIGNED_OUT);

  expect(push.notifications).toEqual([]);
});
