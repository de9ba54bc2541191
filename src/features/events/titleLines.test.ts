import { splitTitle } from './titleLines';

it.each([
  [1, ['Quarterly budget review']],
  [2, ['Quarterly', 'budget review']],
  [5, ['Quarterly', 'budget', 'review']],
])('splits between words into at most %i lines', (maxLineCount, expectedLines) => {
  expect(splitTitle('Quarterly budget review', maxLineCount)).toEqual(
    expectedLines.map((text) => ({ text, lineCount: 1 })),
  );
});

it('lets Chinese text wrap over all lines', () => {
  expect(splitTitle('季度预算评审', 3)).toEqual([{ text: '季度预算评审', lineCount: 3 }]);
});
