import { AppState, type AppStateStatus } from 'react-native';

import { AppCoveredContext } from '@/shared/hooks';

import { createMockMessaging } from '../../../../testing/mockMessaging';
import { renderElement } from '../../../../testing/render';
import { useMarkRead } from './useMarkRead';

function OpenConversation() {
  useMarkRead('conversation-1');
  return null;
}

async function renderOpenConversation(appState: AppStateStatus, isCovered = false) {
  AppState.currentState = appState;
  const messaging = createMockMessaging();
  await renderElement(
    <AppCoveredContext value={isCovered}>
      <OpenConversation />
    </AppCoveredContext>,
    { services: { messaging } },
  );
  return messaging;
}

describe('useMarkRead', () => {
  it('marks messages as read on opening and on each arrival', async () => {
    const messaging = await renderOpenConversation('active');

    messaging.updateData({}, 'messageList:conversation-1');

    expect(messaging.conversations.markRead).toHaveBeenCalledTimes(2);
  });

  it('marks nothing in the background', async () => {
    const messaging = await renderOpenConversation('background');

    expect(messaging.conversations.markRead).not.toHaveBeenCalled();
  });

  it('marks nothing behind the app lock', async () => {
    const messaging = await renderOpenConversation('active', true);

    expect(messaging.conversations.markRead).not.toHaveBeenCalled();
  });
});
