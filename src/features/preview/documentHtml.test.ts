import { DARK_COLORS } from '@/src/constants/theme';
import { buildDocumentHtml } from './documentHtml';

function buildHtml(text, format = 'markdown') {
  const inlineImages = { '/files/1': 'data:image/webp;base64,AA' };
  return buildDocumentHtml(text, { format, colors: DARK_COLORS, inlineImages });
}

it.each(['markdown', 'text'])('keeps raw HTML in %s as text', (format) => {
  expect(buildHtml('<script>run()</script>', format)).toContain(
    '&lt;script&gt;run()&lt;/script&gt;',
  );
});

it('does not interpret Markdown in plain text', () => {
  expect(buildHtml('# Plan', 'text')).toContain('># Plan<');
});

it('keeps a single line break', () => {
  expect(buildHtml('Present: Ada\nAbsent: Ben')).toContain('Ada<br>');
});

it('uses the given colours', () => {
  expect(buildHtml('Plan')).toContain('color: #F2F4F8; background: #23252F');
});

it.each([
  ['/files/1', '<img src="data:image/webp;base64,AA" alt="a &quot;map&quot;">'],
  ['https://example.com/a.png', '<img src="https://example.com/a.png"'],
  ['/files/2', '<span class="absent-image">a &quot;map&quot;</span>'],
  ['constructor', '<span class="absent-image">'],
])('renders the image %s as %s', (url, expectedHtml) => {
  expect(buildHtml(`![a "map"](${url})`)).toContain(expectedHtml);
});
