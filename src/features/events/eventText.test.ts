import { findLocationUrl } from './eventText';

it.each([
  ['https://meet.example.com/club?code=1', 'https://meet.example.com/club?code=1'],
  ['Boathouse (or https://example.com/a).', 'https://example.com/a'],
  ['https://example.com/a，密码123', 'https://example.com/a'],
  ['Boathouse', undefined],
])('finds in the location "%s" the URL %s', (location, expectedUrl) => {
  expect(findLocationUrl(location)).toBe(expectedUrl);
});
