import { createErrorResponse, FakeApiServer } from '../../../../testing/FakeApiServer';
import { createAuthApi } from './auth';
import { createAccountHttpClient, createHttpClient } from './httpClient';
import { TokenManager } from './TokenManager';

const NEW_TOKENS = { access_token: 'access-2', refresh_token: 'refresh-2' };
let server: FakeApiServer;

beforeEach(async () => {
  server = await new FakeApiServer().start();
});
afterEach(() => server.stop());

describe('errors', () => {
  const getError = (config = {}) =>
    createHttpClient(server.url)
      .get('/data', config)
      .catch((error) => error);

  it('exposes the code of each invalid field', async () => {
    server.setRoute('GET /data', createErrorResponse(400, 'email_taken', 'email'));

    expect(await getError()).toMatchObject({
      fieldErrors: { email: 'email_taken' },
      isTransient: false,
    });
  });

  it('reports a lost connection as a transient network error', async () => {
    server.setRoute('GET /data', 'disconnect');

    expect(await getError()).toMatchObject({ code: 'network_error', isTransient: true });
  });

  it("reports a proxy's error page as an unavailable server", async () => {
    server.setRoute('GET /data', { status: 502, body: 'Bad Gateway' });

    expect(await getError()).toMatchObject({ code: 'server_unavailable', isTransient: true });
  });

  it('reads the error code of a binary request', async () => {
    expect(await getError({ responseType: 'arraybuffer' })).toMatchObject({ code: 'not_found' });
  });
});

describe('with an expired access token', () => {
  function createClient() {
    const onRejection = jest.fn();
    const tokens = new TokenManager(
      { access_token: 'access-1', refresh_token: 'refresh-1' },
      {
        requestRefresh: createAuthApi(createHttpClient(server.url)).refreshTokens,
        onChange: jest.fn(),
        onRejection,
      },
    );
    server.setRoute('POST /auth/refresh', { body: NEW_TOKENS });
    server.setRoute('GET /data', ({ authorization }) =>
      authorization === 'Bearer access-2'
        ? { body: { count: 1 } }
        : createErrorResponse(401, 'token_expired'),
    );
    return { http: createAccountHttpClient(server.url, tokens), tokens, onRejection };
  }

  it('refreshes and repeats the request', async () => {
    expect((await createClient().http.get('/data')).data).toEqual({ count: 1 });
  });

  it('refreshes once for concurrent requests', async () => {
    const { http } = createClient();

    await Promise.all([http.get('/data'), http.get('/data'), http.get('/data')]);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stays signed in when the refresh response is lost', async () => {
    const { http, onRejection } = createClient();
    server.setRoute('POST /auth/refresh', 'disconnect');
    await expect(http.get('/data')).rejects.toMatchObject({ code: 'network_error' });
    server.setRoute('POST /auth/refresh', { body: NEW_TOKENS });

    const response = await http.get('/data');

    expect(response.status).toBe(200);
    expect(onRejection).not.toHaveBeenCalled();
  });

  it.each(['POST /auth/refresh', 'GET /data'])(
    'ends the session after a 401 from %s',
    async (route) => {
      const { http, onRejection } = createClient();
      server.setRoute(route, createErrorResponse(401, 'device_revoked'));

      await expect(http.get('/data')).rejects.toMatchObject({ status: 401 });

      expect(onRejection.mock.calls).toMatchObject([[{ code: 'device_revoked' }]]);
    },
  );

  it('does not refresh with the old token during a password change', async () => {
    const { tokens } = createClient();
    const changedTokens = { access_token: 'access-3', refresh_token: 'refresh-3' };
    let concurrentRefresh: Promise<void> | undefined;
    server.setRoute('POST /account/password', () => {
      concurrentRefresh = tokens.refresh();
      return { body: changedTokens };
    });

    await tokens.replace(
      async () => (await createHttpClient(server.url).post('/account/password')).data,
    );
    await concurrentRefresh;

    expect(tokens.getAccessToken()).toBe('access-3');
  });
});
