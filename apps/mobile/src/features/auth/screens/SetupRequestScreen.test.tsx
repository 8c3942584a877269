import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { SetupRequestScreen } from './SetupRequestScreen';

it('sends the request and names the reply address', async () => {
  const requestOrganisationSetup = jest.fn();
  await renderScreen(SetupRequestScreen, { auth: { requestOrganisationSetup } });
  await fillField('Organisation name', 'Port Authority');
  await fillField('Your name', 'Ana Lima');
  await fillField('E-mail', 'ana@ports.example');

  await pressButton('Send request');

  expect(await screen.findByText('We’ll reply to ana@ports.example.')).toBeOnTheScreen();
  expect(requestOrganisationSetup).toHaveBeenCalledWith({
    organisation_name: 'Port Authority',
    contact_name: 'Ana Lima',
    email: 'ana@ports.example',
    deployment: 'government',
    message: '',
  });
});
