import type { PageMessage, PageRequest } from './pageMessages';
import { PageSession } from './PageSession';

function createSession() {
  const session = new PageSession({ maxQualityStep: '720p', pixelRatio: 3, isRightToLeft: false });
  const requests: PageRequest[] = [];
  const postFromPage = (message: PageMessage) =>
    session.receiveMessage(JSON.stringify(message), (request) =>
      requests.push(JSON.parse(request)),
    );
  return { session, requests, postFromPage };
}

it('holds commands until the page has loaded, and opens it first', () => {
  const { session, requests, postFromPage } = createSession();
  void session.execute({ type: 'flipCamera' });

  postFromPage({ type: 'loaded' });

  expect(requests.map(({ command }) => command.type)).toEqual(['open', 'flipCamera']);
});

it("rejects a command with the page's error", async () => {
  const { session, postFromPage } = createSession();
  const result = session.execute({ type: 'flipCamera' });

  postFromPage({ type: 'result', id: 1, errorMessage: 'camera is busy' });

  await expect(result).rejects.toThrow('camera is busy');
});

it('reports a page that cannot open an encrypted session', () => {
  const { session, postFromPage } = createSession();
  const onDisconnected = jest.fn();
  session.events.on('disconnected', onDisconnected);

  postFromPage({ type: 'result', id: 0, errorMessage: 'unsupported browser' });

  expect(onDisconnected).toHaveBeenCalledWith('unsupported');
});

it('closes although the page does not answer', async () => {
  jest.useFakeTimers();
  const { session, postFromPage } = createSession();
  postFromPage({ type: 'loaded' });

  const result = session.close();
  jest.runAllTimers();

  await expect(result).resolves.toBeUndefined();
});
