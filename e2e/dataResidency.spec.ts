import type { Page } from '@playwright/test';

import { createManageCommand, createServerCommand } from '../scripts/stack/commands';
import { createIsolatedStackConfig } from '../scripts/stack/config';
import { startIsolatedStack, type RunningStack } from '../scripts/stack/isolatedStack';
import { runCommand } from '../scripts/stack/processes';
import {
  enterOrganisationCode,
  expectHome,
  openSettingsRow,
  openSignedOut,
  PASSWORD,
  pressButton,
  submitSignIn,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { queryServerDatabase, stackConfig } from './support/stack';

const privateConfig = {
  ...createIsolatedStackConfig('private', 2),
  environment: { DEPLOYMENT: 'private', ADMIN_PASSWORD: PASSWORD },
};
let privateStack: RunningStack;

function createPrivateOrganisation(code: string, email: string) {
  const options = [
    `--name=${code}`,
    `--code=${code}`,
    `--admin-email=${email}`,
    '--admin-name=Ana',
  ];
  return runCommand(createManageCommand(privateConfig, 'create_organisation', ...options));
}

/** Collects every request and socket that goes to neither the private server nor the app bundle. */
function recordExternalTraffic(page: Page) {
  const ownHosts = [privateConfig.serverUrl, stackConfig.previewUrl].map(
    (url) => new URL(url).host,
  );
  const externalUrls = new Set<string>();
  const record = (url: string) => {
    if (/^(http|ws)/.test(url) && !ownHosts.includes(new URL(url).host)) externalUrls.add(url);
  };
  page.on('request', (request) => record(request.url()));
  page.on('websocket', (socket) => record(socket.url()));
  return externalUrls;
}

async function runSession(page: Page, email: string, organisationInput: string) {
  await openSignedOut(page);
  await enterOrganisationCode(page, organisationInput);
  await submitSignIn(page, { email, password: PASSWORD });
  await Promise.all([page.waitForEvent('websocket'), pressButton(page, 'Start fresh')]);
  await expectHome(page);
  await page.reload();
  for (const name of ['Chats', 'Meetings', 'Calls']) await page.getByRole('tab', { name }).click();
  await openSettingsRow(page, 'Sign out');
  await pressButton(page, 'Erase and sign out');
  await expect(page.getByText('Your data stays on')).toBeVisible();
}

test.beforeAll(async () => {
  privateStack = await startIsolatedStack(privateConfig, [createServerCommand(privateConfig)]);
  // The first organisation is the one that the server's own address resolves to.
  await createPrivateOrganisation('PORTS-1', 'ana@ports.example');
  await createPrivateOrganisation('PILOTS-1', 'ana@pilots.example');
});

test.afterAll(() => privateStack.stop());

test('the default server gets only the look-up of a private code', async ({ openPhone }) => {
  await queryServerDatabase(
    `INSERT INTO organisations_directoryentry (id, name, code, server_url, created_at)
     VALUES (gen_random_uuid(), 'Harbour Pilots', 'PILOTS-1', $1, now())`,
    [privateConfig.serverUrl],
  );
  const page = await openPhone();
  const externalUrls = recordExternalTraffic(page);

  await runSession(page, 'ana@pilots.example', 'pilots-1');

  expect([...externalUrls]).toEqual([`${stackConfig.serverUrl}/organisations/lookup?code=PILOTS1`]);
});

test('the default server gets nothing when a server address is typed', async ({ openPhone }) => {
  const page = await openPhone();
  const externalUrls = recordExternalTraffic(page);

  await runSession(page, 'ana@ports.example', privateConfig.serverUrl);

  expect([...externalUrls]).toEqual([]);
});
