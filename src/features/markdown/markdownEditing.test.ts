import { insertBlock, insertLink, toggleInlineMarker, toggleLinePrefix } from './markdownEditing';

/** Applies `transform` to text whose selection is marked with ‹ and ›. */
function editText(markedText, transform) {
  const selection = { start: markedText.indexOf('‹'), end: markedText.indexOf('›') - 1 };
  const {
    text,
    selection: { start, end },
  } = transform({ text: markedText.replace(/[‹›]/g, ''), selection });
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

it.each([
  ['a ‹word› b', 'a **‹word›** b'],
  ['a‹ word ›b', 'a **‹word›** b'],
  ['a **‹word›** b', 'a ‹word› b'],
  ['‹›', '**‹›**'],
])('toggles bold in %j', (text, expectedText) => {
  expect(editText(text, (state) => toggleInlineMarker(state, '**'))).toBe(expectedText);
});

it.each([
  ['x\no‹ne\ntw›o\ny', 'x\n1. one\n2. two‹›\ny'],
  ['‹1. one\n2. two›', 'one\ntwo‹›'],
  ['- one‹›', '1. one‹›'],
])('toggles numbering in %j', (text, expectedText) => {
  expect(editText(text, (state) => toggleLinePrefix(state, (index) => `${index + 1}. `))).toBe(
    expectedText,
  );
});

it('puts the caret in the URL of a new link', () => {
  expect(editText('see ‹this›', (state) => insertLink(state, 'Link'))).toBe(
    'see [this](https://‹›)',
  );
});

it('separates an inserted block from the surrounding text', () => {
  expect(editText('‹one› two', (state) => insertBlock(state, 'block'))).toBe(
    'one\n\nblock\n\n‹›two',
  );
});
