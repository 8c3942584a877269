import { runInNewContext } from 'node:vm';

import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { highSecurityMediaEngine } from './highSecurityMediaEngine';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../../media-page/bundle.generated', () => ({ mediaPageHtml: '<html>' }), {
  virtual: true,
});

function renderSurface() {
  const { session, Surface } = highSecurityMediaEngine.createSession();
  const injectJavaScript = jest.fn();
  render(<Surface />, { createNodeMock: () => ({ injectJavaScript }) });
  return { session, injectJavaScript, props: screen.UNSAFE_getByType(WebView).props };
}

it('loads the bundled page in a secure context', () => {
  expect(renderSurface().props.source).toEqual({
    html: '<html>',
    baseUrl: expect.stringMatching(/^https:/),
  });
});

it('refuses to navigate away from the page', () => {
  const { props } = renderSurface();

  expect(props.onShouldStartLoadWithRequest({ url: props.source.baseUrl })).toBe(true);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://meet.example/' })).toBe(false);
});

it('delivers the text of a command to the page as data', () => {
  const { session, injectJavaScript, props } = renderSurface();
  const command = { type: 'sendData', text: '"); fail(); //\n\\' } as const;
  const receiveRequest = jest.fn();
  props.onMessage({ nativeEvent: { data: JSON.stringify({ type: 'loaded' }) } });

  void session.execute(command);
  runInNewContext(injectJavaScript.mock.lastCall[0], { receiveRequest });

  expect(JSON.parse(receiveRequest.mock.lastCall[0]).command).toEqual(command);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports a crash from %s',
  (handlerName) => {
    const { session, props } = renderSurface();
    const onDisconnected = jest.fn();
    session.events.on('disconnected', onDisconnected);

    props[handlerName]();

    expect(onDisconnected).toHaveBeenCalledWith('crashed');
  },
);

it('reports a crash when the page unmounts during the session', () => {
  const { session } = renderSurface();
  const onDisconnected = jest.fn();
  session.events.on('disconnected', onDisconnected);

  screen.unmount();

  expect(onDisconnected).toHaveBeenCalledWith('crashed');
});
