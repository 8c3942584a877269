import { screen, userEvent } from '@testing-library/react-native';

import type { LiveMeeting, MeetingSession } from '@/shared/services/meetings';

import { createTestMeeting } from '../../../../testing/meetings';
import { renderElement } from '../../../../testing/render';
import { AiSettings } from './HostSettings';

async function renderAiSettings(overrides: Partial<LiveMeeting> = {}) {
  const updateSettings = jest.fn(async () => undefined);
  const session = { updateSettings } as unknown as MeetingSession;
  await renderElement(<AiSettings session={session} meeting={createTestMeeting(overrides)} />);
  return updateSettings;
}

it('turns on one AI feature at a time', async () => {
  const updateSettings = await renderAiSettings();

  await userEvent.press(screen.getByRole('switch', { name: 'Minutes' }));

  expect(updateSettings).toHaveBeenCalledWith({ ai_minutes: true });
});

it('hides the toggles when the policy does not allow AI', async () => {
  await renderAiSettings({ ai_allowed: false });

  expect(screen.queryByRole('switch')).toBeNull();
});
