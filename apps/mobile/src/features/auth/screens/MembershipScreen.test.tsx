import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/shared/services/api';

import { pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { MembershipScreen } from './MembershipScreen';

const APPLICANT: Partial<Account> = {
  organisation: null,
  requested_organisation: { id: '1', name: 'Coastguard Service', deployment: 'government' },
};

it.each([
  ['Confirm your e-mail', { ...APPLICANT, is_email_confirmed: false }],
  ['Waiting for approval', APPLICANT],
  ['Join your organisation', { ...APPLICANT, requested_organisation: null }],
])('shows %p as the next step', async (expectedHeading, account) => {
  await renderScreen(MembershipScreen, {
    account,
    services: { syncAccount: jest.fn(), api: { account: {} } },
  });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('withdraws the request after confirmation', async () => {
  const withdrawMembershipRequest = jest.fn();
  await renderScreen(MembershipScreen, {
    account: APPLICANT,
    services: { syncAccount: jest.fn(), api: { account: { withdrawMembershipRequest } } },
    session: { refreshAccount: jest.fn() },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Withdraw request' }));

  await pressButton('Withdraw');

  await waitFor(() => expect(withdrawMembershipRequest).toHaveBeenCalledTimes(1));
});
