import { render, screen } from '@testing-library/react-native';

import { webView } from './webView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

function getWebViewProps() {
  render(<webView.HtmlView html="<p>Terms</p>" accessibilityLabel="Terms" />);
  return screen.getByLabelText('Terms').props;
}

it('displays the document without scripts', () => {
  expect(getWebViewProps()).toMatchObject({
    source: { html: '<p>Terms</p>' },
    javaScriptEnabled: false,
  });
});

it.each([
  ['about:blank', true],
  ['https://example.org', false],
])('allows loading %s: %s', (url, isAllowed) => {
  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
