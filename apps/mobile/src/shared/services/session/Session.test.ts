import { randomUUID } from 'node:crypto';

import type { PlatformServices } from '@/platform';

import { createMemoryStore } from '../../../../dev/node/storage';
import { createTestAccount } from '../../../../testing/accounts';
import { createErrorResponse, FakeApiServer } from '../../../../testing/FakeApiServer';
import type { AccountServices } from '../accountServices';
import { createApi, type Account } from '../api';
import { AuthService } from './AuthService';
import { Session } from './Session';
import { SessionStorage, STORAGE_KEYS } from './SessionStorage';

let server: FakeApiServer;

function serveAccount(overrides: Partial<Account> = {}) {
  const account = createTestAccount(overrides);
  const tokens = { access_token: 'access', refresh_token: 'refresh' };
  server.setRoute('POST /auth/login', { body: { account, tokens, device_id: 'device-1' } });
  server.setRoute('GET /account', { body: account });
}

async function launchApp({
  secrets = new Map<string, string>(),
  values = new Map<string, string>(),
} = {}) {
  const platform = {
    secureStore: createMemoryStore(secrets),
    keyValueStore: createMemoryStore(values),
    deviceInfo: { name: 'Pixel 9', createInstallationId: randomUUID },
  } as PlatformServices;
  const lifecycle = {
    hasDeviceKeys: jest.fn(async () => true),
    start: jest.fn(),
    stop: jest.fn(),
    wipe: jest.fn(),
  };
  const storage = new SessionStorage(platform);
  const session = new Session(
    platform,
    storage,
    async (context) =>
      ({ ...context, ...lifecycle, api: createApi(context.http) }) as unknown as AccountServices,
  );
  const auth = new AuthService(platform, { defaultServerUrl: server.url }, storage, session);
  await session.restore();
  const signIn = () => auth.signIn({ email: 'amara.okafor@agency.example', password: 'secret' });
  return { platform, session, lifecycle, secrets, values, signIn };
}

async function launchSignedIn() {
  const app = await launchApp();
  await app.session.acceptTerms();
  await app.signIn();
  await app.session.getServices().secureStore.set('seed', 'private key');
  return app;
}

function waitForStatus(session: Session, status: string) {
  return new Promise<void>((resolve) => {
    const checkStatus = () => session.getSnapshot().status === status && resolve();
    session.subscribe(checkStatus);
    checkStatus();
  });
}

async function rejectSession(session: Session, code = 'account_suspended') {
  server.setRoute('POST /auth/refresh', createErrorResponse(401, code));
  await expect(session.getServices().tokens.refresh()).rejects.toThrow();
  await waitForStatus(session, 'signedOut');
}

beforeEach(async () => {
  server = await new FakeApiServer().start();
  serveAccount();
  for (const route of ['POST /account/consents', 'POST /auth/logout', 'DELETE /account'])
    server.setRoute(route, {});
});
afterEach(() => server.stop());

describe('launch', () => {
  it('asks for consent first', async () => {
    expect((await launchApp()).session.getSnapshot().status).toBe('consentRequired');
  });

  it('opens a stored session while the server is unreachable', async () => {
    const app = await launchSignedIn();
    server.setRoute('GET /account', 'disconnect');
    server.setRoute('POST /account/consents', 'disconnect');

    expect((await launchApp(app)).session.getSnapshot().status).toBe('ready');
  });

  it('asks for consent to new terms, then resumes the session', async () => {
    const app = await launchSignedIn();
    app.values.set(STORAGE_KEYS.consent, JSON.stringify({ terms_version: '2020-01-01' }));
    const { session } = await launchApp(app);
    expect(session.getSnapshot().status).toBe('consentRequired');

    await session.acceptTerms();

    expect(session.getSnapshot().status).toBe('ready');
  });

  it('clears the secrets that outlive a reinstall', async () => {
    const { secrets } = await launchSignedIn();
    const keychain = new Map(secrets);

    await launchApp({ secrets: keychain });

    expect([...keychain]).toEqual([['index', '[]']]);
  });

  it('reports unreadable storage as a failure', async () => {
    const { session, platform } = await launchApp();
    const error = new Error('Keystore is unavailable');
    jest.spyOn(platform.secureStore, 'get').mockRejectedValueOnce(error);

    await session.acceptTerms();

    expect(session.getSnapshot()).toEqual({ status: 'failed', error });
  });
});

describe('setup', () => {
  it('starts no services before the account has joined', async () => {
    serveAccount({ is_membership_required: true });

    const { session, lifecycle } = await launchSignedIn();

    expect(session.getSnapshot().status).toBe('membershipRequired');
    expect(lifecycle.start).not.toHaveBeenCalled();
  });

  it('starts the services once, after key setup', async () => {
    const { session, lifecycle, signIn } = await launchApp();
    lifecycle.hasDeviceKeys.mockResolvedValue(false);
    await signIn();
    expect(session.getSnapshot().status).toBe('keysRequired');
    lifecycle.hasDeviceKeys.mockResolvedValue(true);

    await Promise.all([session.completeKeySetup(), session.refreshAccount()]);

    expect(lifecycle.start).toHaveBeenCalledTimes(1);
  });
});

describe('a rejected session', () => {
  it('signs out with the reason and deletes the tokens', async () => {
    const { session, secrets } = await launchSignedIn();

    await rejectSession(session);

    expect(session.getSnapshot()).toMatchObject({ reason: 'account_suspended' });
    expect(secrets.has(STORAGE_KEYS.session)).toBe(false);
  });

  it('wipes an account that was deleted on another phone', async () => {
    const { session, lifecycle } = await launchSignedIn();

    await rejectSession(session, 'account_deleted');

    expect(lifecycle.wipe).toHaveBeenCalledTimes(1);
  });

  it('gives a deletion on another phone as the reason', async () => {
    const { session } = await launchSignedIn();

    await rejectSession(session, 'account_deleted');

    expect(session.getSnapshot()).toMatchObject({ reason: 'account_deleted' });
  });

  it('keeps the keys for the same account', async () => {
    const { session, signIn } = await launchSignedIn();
    await rejectSession(session);

    await signIn();

    expect(await session.getServices().secureStore.get('seed')).toBe('private key');
  });

  it('does not expose the keys to another account', async () => {
    const { session, signIn } = await launchSignedIn();
    await rejectSession(session);
    serveAccount({ id: randomUUID() });

    await signIn();

    expect(await session.getServices().secureStore.get('seed')).toBeNull();
  });
});

describe('leaving', () => {
  it.each(['signOut', 'deleteAccount'] as const)('%s wipes the local data', async (method) => {
    const { session, secrets, lifecycle } = await launchSignedIn();

    await session[method]();

    expect([...secrets.keys()].sort()).toEqual(['index', STORAGE_KEYS.signInHint]);
    expect(lifecycle.wipe).toHaveBeenCalled();
  });

  it('uses a new installation id after an offline sign-out', async () => {
    const { session, signIn } = await launchSignedIn();
    server.setRoute('POST /auth/logout', 'disconnect');

    await session.signOut();
    await signIn();

    const [firstId, secondId] = server
      .getRequests('POST /auth/login')
      .map(({ body }) => body.installation_id);
    expect(secondId).not.toBe(firstId);
  });

  it('still wipes when the revocation is noticed before the sign-out response', async () => {
    const { session, lifecycle } = await launchSignedIn();
    server.setRoute('POST /auth/logout', () => rejectSession(session).then(() => ({})));

    await session.signOut();

    expect(lifecycle.wipe).toHaveBeenCalled();
    expect(session.getSnapshot()).toMatchObject({ status: 'signedOut', reason: null });
  });

  it('keeps everything when the deletion does not reach the server', async () => {
    const { session, lifecycle } = await launchSignedIn();
    server.setRoute('DELETE /account', 'disconnect');

    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });

    expect(session.getSnapshot().status).toBe('ready');
    expect(lifecycle.wipe).not.toHaveBeenCalled();
  });
});

describe('an interrupted wipe', () => {
  async function interruptSignOut(phase: 'stop' | 'wipe') {
    const app = await launchSignedIn();
    app.lifecycle[phase].mockRejectedValueOnce(new Error('Interrupted'));
    await expect(app.session.signOut()).rejects.toThrow('Interrupted');
    return app;
  }

  it.each(['stop', 'wipe'] as const)('resumes at launch after a failure in %s', async (phase) => {
    const app = await interruptSignOut(phase);

    const { session, secrets, lifecycle } = await launchApp(app);

    expect([...secrets.keys()].sort()).toEqual(['index', STORAGE_KEYS.signInHint]);
    expect(lifecycle.wipe).toHaveBeenCalledTimes(1);
    expect(session.getSnapshot().status).toBe('signedOut');
  });

  it('does not delete a later session', async () => {
    const app = await interruptSignOut('wipe');

    await app.signIn();

    expect((await launchApp(app)).session.getSnapshot().status).toBe('ready');
  });
});
