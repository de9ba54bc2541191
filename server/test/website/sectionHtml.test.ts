import { expect, it } from 'vitest';
import { renderSectionHtml } from '../../src/modules/publicSite/sectionHtml.js';

const IMAGES = new Map([['/files/1', { src: '/sites/acme/images/1', width: '40', height: '30' }]]);

it.each([
  ['raw HTML as text', '<script>1</script>', '<p>&lt;script&gt;1&lt;/script&gt;</p>'],
  ['a link with another scheme as text', '[a](javascript:1)', '<p>[a](javascript:1)</p>'],
  ['a phone link', '[Call](tel:+1234)', '<p><a href="tel:+1234">Call</a></p>'],
  ['a heading below the section’s own', '# Title', '<h3>Title</h3>'],
  ['a line break', 'One\nTwo', '<p>One<br>\nTwo</p>'],
  ['an external image as its description', '![<b>](https://example.com/a.png)', '<p>&lt;b&gt;</p>'],
  [
    'an upload under its public path',
    '![A "cake"](/files/1)',
    '<p class="figure"><img src="/sites/acme/images/1" width="40" height="30" alt="A &quot;cake&quot;" loading="lazy"></p>',
  ],
  ['a column’s alignment as a class', '| A |\n| -: |', '<th class="align-right">A</th>'],
])('renders %s', (_description, markdown, expectedHtml) => {
  expect(renderSectionHtml(markdown, IMAGES)).toContain(expectedHtml);
});
