import type { Account } from '@/shared/services/api';

import { renderScreen } from '../../../../testing/render';
import { useMailLanguage } from './useMailLanguage';

function MailLanguageProbe() {
  useMailLanguage();
  return null;
}

async function renderInEnglish(account: Partial<Account>) {
  const updateAccount = jest.fn();
  const services = { api: { account: { updateAccount } } };
  await renderScreen(MailLanguageProbe, { account, services });
  return updateAccount;
}

it('saves the interface language when the account has another', async () => {
  const updateAccount = await renderInEnglish({ interface_language: 'fr' });

  expect(updateAccount).toHaveBeenCalledWith({ interface_language: 'en' });
});

it('makes no request when the account has the interface language', async () => {
  const updateAccount = await renderInEnglish({ interface_language: 'en' });

  expect(updateAccount).not.toHaveBeenCalled();
});
