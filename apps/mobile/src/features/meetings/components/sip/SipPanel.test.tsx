import { screen } from '@testing-library/react-native';

import { ApiError, type Schemas } from '@/shared/services/api';

import { pressButton } from '../../../../../testing/pressButton';
import { renderElement } from '../../../../../testing/render';
import { SipPanel } from './SipPanel';

const STATUS: Schemas['SipStatus'] = {
  dial_in: { address: 'sip:0123456789@sip.agency.example', pin: '481516' },
  systems: [
    { id: 'idle-system', name: 'Annex', call_state: null },
    { id: 'connected-system', name: 'Boardroom', call_state: 'connected' },
  ],
};

async function renderPanel(getStatus = async () => STATUS) {
  const sip = { getStatus, dialSystem: jest.fn(), hangUpSystem: jest.fn() };
  await renderElement(<SipPanel meetingId="meeting" />, { services: { api: { sip } } });
  return sip;
}

it('shows the dial-in address and PIN', async () => {
  await renderPanel();

  expect(await screen.findByText('sip:0123456789@sip.agency.example')).toBeVisible();
  expect(screen.getByText('481516')).toBeVisible();
});

it('dials a registered system', async () => {
  const sip = await renderPanel();

  await pressButton('Call Annex');

  expect(sip.dialSystem).toHaveBeenCalledWith('meeting', 'idle-system');
});

it('hangs up a connected system', async () => {
  const sip = await renderPanel();

  await pressButton('Hang up Boardroom');

  expect(sip.hangUpSystem).toHaveBeenCalledWith('meeting', 'connected-system');
});

it.each([
  ['equipment_unavailable_with_e2ee', /end-to-end encrypted/],
  ['sip_not_allowed', /doesn’t allow SIP/],
  ['sip_gateway_unavailable', /isn’t running/],
])('explains %s instead of offering controls', async (code, expectedText) => {
  await renderPanel(() => Promise.reject(new ApiError({ code, status: 409 })));

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});
