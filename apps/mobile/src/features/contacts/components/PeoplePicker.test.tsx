import { screen, userEvent } from '@testing-library/react-native';

import { createTestContact } from '../../../../testing/chatFactories';
import { createMockMessaging } from '../../../../testing/mockMessaging';
import { renderElement } from '../../../../testing/render';
import { PeoplePicker } from './PeoplePicker';

async function renderOfflinePicker(props: Partial<Parameters<typeof PeoplePicker>[0]> = {}) {
  const onChange = jest.fn();
  const searchUsers = jest.fn().mockRejectedValue({ code: 'network_error' });
  await renderElement(<PeoplePicker selected={[]} onChange={onChange} {...props} />, {
    services: { messaging: createMockMessaging(), api: { users: { searchUsers } } },
  });
  await screen.findByText(/Can’t reach the server/);
  return onChange;
}

describe('PeoplePicker', () => {
  it('selects a recent contact while the directory is unreachable', async () => {
    const onChange = await renderOfflinePicker();

    await userEvent.press(screen.getByRole('checkbox', { name: /Kenji Sato/ }));

    expect(onChange).toHaveBeenCalledWith([createTestContact()]);
  });

  it('refuses a selection past maxCount', async () => {
    const onChange = await renderOfflinePicker({
      selected: [createTestContact({ id: 'other' })],
      maxCount: 1,
    });

    await userEvent.press(screen.getByRole('checkbox', { name: /Kenji Sato/ }));

    expect(onChange).not.toHaveBeenCalled();
    expect(screen.getByText('You can choose one person.')).toBeOnTheScreen();
  });

  it('omits excluded people', async () => {
    await renderOfflinePicker({ excludedIds: ['user-kenji'] });

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
