import { fireEventAsync, screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';

import { pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { InterfaceLanguageRow, MeetingLanguageRows } from './PreferenceRows';

async function selectOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await fireEventAsync.press(screen.getByRole('radio', { name: optionName }));
}

describe('caption language', () => {
  async function selectFrench(updateAccount: jest.Mock) {
    const services = { api: { account: { updateAccount } } };
    await renderScreen(MeetingLanguageRows, { services, session: { setAccount: jest.fn() } });
    await selectOption(/Caption language/, 'Français');
  }

  it('is saved to the account', async () => {
    const updateAccount = jest.fn();

    await selectFrench(updateAccount);

    expect(updateAccount).toHaveBeenCalledWith({ caption_language: 'fr' });
  });

  it('reports a failed save', async () => {
    await selectFrench(jest.fn().mockRejectedValue(new ApiError({ code: 'network_error' })));

    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  });
});

describe('app language', () => {
  async function selectLanguage(name: string) {
    const layoutDirection = { set: jest.fn(), restartApp: jest.fn() };
    await renderScreen(InterfaceLanguageRow, { platform: { layoutDirection } });
    await selectOption(/App language/, name);
    return layoutDirection;
  }

  it('changes without a restart in the same direction', async () => {
    const layoutDirection = await selectLanguage('Français');

    expect(screen.getByRole('button', { name: /Français/ })).toBeOnTheScreen();
    expect(layoutDirection.restartApp).not.toHaveBeenCalled();
  });

  it('restarts right-to-left after confirmation', async () => {
    const layoutDirection = await selectLanguage('العربية');

    await pressButton('Restart');

    expect(layoutDirection.set).toHaveBeenCalledWith('rtl');
    expect(layoutDirection.restartApp).toHaveBeenCalled();
  });
});
