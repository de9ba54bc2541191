import { splitMessageText } from './messageText';

it('splits links and mentions from plain text', () => {
  const segments = splitMessageText('@Leo Martin see example.com.', [
    { id: 'leo', displayName: 'Leo Martin' },
  ]);

  expect(segments).toEqual([
    { text: '@Leo Martin', mentionedUserId: 'leo' },
    { text: ' see ' },
    { text: 'example.com', url: 'https://example.com' },
    { text: '.' },
  ]);
});

it.each(['file:///etc/hosts', 'javascript:alert(1)'])('leaves %s as text', (text) => {
  expect(splitMessageText(text, [])).toEqual([{ text }]);
});

it('prefers the longer of two names that start alike', () => {
  const mentions = [
    { id: 'short', displayName: 'Ana' },
    { id: 'long', displayName: 'Ana Silva' },
  ];

  expect(splitMessageText('@Ana Silva', mentions)).toEqual([
    { text: '@Ana Silva', mentionedUserId: 'long' },
  ]);
});
