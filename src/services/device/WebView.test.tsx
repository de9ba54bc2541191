import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { NativeWebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const PAGE = { uri: 'https://team.example.com/sites/acme' };

function renderWebView(props) {
  render(<NativeWebView label="Page" source={PAGE} onLinkPress={jest.fn()} {...props} />);
  return screen.getByLabelText('Page').props;
}

it.each([
  [PAGE, PAGE.uri, true],
  [PAGE, `${PAGE.uri}#board`, true],
  [PAGE, 'https://other.example.com/', false],
  [{ html: '<p>Text</p>' }, 'about:blank', true],
  [{ html: '<p>Text</p>' }, 'intent://settings', false],
])('with the source %j, loading %s is allowed: %s', (source, url, isAllowed) => {
  expect(renderWebView({ source }).onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('reports a link to another page', () => {
  const onLinkPress = jest.fn();

  renderWebView({ onLinkPress }).onShouldStartLoadWithRequest({ url: 'tel:+14155550142' });

  expect(onLinkPress).toHaveBeenCalledWith('tel:+14155550142');
});

it.each([
  [PAGE.uri, [['secret']]],
  ['https://other.example.com/', []],
])('after loading %s, posts the messages %j', (url, expectedCalls) => {
  const { onLoad } = renderWebView({ initialMessage: 'secret' });
  const postMessage = jest.fn();
  Object.assign(screen.UNSAFE_getByType(View).instance, { postMessage });

  onLoad({ nativeEvent: { url } });

  expect(postMessage.mock.calls).toEqual(expectedCalls);
});

it('disables scripts by default', () => {
  expect(renderWebView().javaScriptEnabled).toBe(false);
});
