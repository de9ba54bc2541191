import { parseServerAddress } from './serverAddress';

it.each([
  [' Team.Example.com/ ', 'https://team.example.com'],
  ['http://localhost:4000/health', 'http://localhost:4000'],
  ['team example', null],
  ['ftp://example.com', null],
  ['team.example.com@other.example', null],
  ['', null],
])('parses "%s" as %s', (address, expectedUrl) => {
  expect(parseServerAddress(address)).toBe(expectedUrl);
});
