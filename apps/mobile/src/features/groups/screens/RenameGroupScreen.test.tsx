import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_GROUP_NAME_LENGTH } from '@/shared/utils/messageLimits';

import { createTestGroup } from '../../../../testing/chatFactories';
import { createMockMessaging } from '../../../../testing/mockMessaging';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreen } from '../../../../testing/render';
import { RenameGroupScreen } from './RenameGroupScreen';

async function submitName(name: string) {
  const messaging = createMockMessaging({ conversations: [createTestGroup()] });
  messaging.groups.renameGroup.mockReturnValue(new Promise(() => {}));
  await renderScreen(RenameGroupScreen, {
    params: { conversationId: 'conversation-1' },
    services: { messaging },
  });
  fireEvent.changeText(screen.getByLabelText('Group name'), name);
  await pressButton('Save');
  return messaging.groups;
}

it('counts a flag emoji as one character', async () => {
  const name = '🇫🇷'.repeat(MAX_GROUP_NAME_LENGTH);

  const groups = await submitName(name);

  expect(groups.renameGroup).toHaveBeenCalledWith('conversation-1', name);
});

it('names the limit when the name is too long', async () => {
  await submitName('a'.repeat(MAX_GROUP_NAME_LENGTH + 1));

  expect(await screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
});
