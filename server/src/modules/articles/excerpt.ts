import MarkdownIt from 'markdown-it';

const MAX_EXCERPT_LENGTH = 160;
const markdownParser = new MarkdownIt();

/** The text of each heading, paragraph, table cell and code block, without Markdown syntax. */
function listTextBlocks(markdown: string): { text: string; isParagraph: boolean }[] {
  const tokens = markdownParser.parse(markdown, {});
  return tokens
    .map((block, index) => ({
      isParagraph: tokens[index - 1]?.type === 'paragraph_open',
      text: (block.children ?? [block])
        .filter((token) => token.type !== 'image')
        .map((token) => (token.tag === 'br' ? ' ' : token.content))
        .join('')
        .trim(),
    }))
    .filter(({ text }) => text !== '');
}

export function extractPlainText(markdown: string): string {
  return listTextBlocks(markdown)
    .map(({ text }) => text)
    .join(' ');
}

/** Returns the start of the first paragraph that has text. */
export function buildExcerpt(markdown: string): string {
  const paragraph = listTextBlocks(markdown).find(({ isParagraph }) => isParagraph);
  const characters = Array.from(paragraph?.text ?? '');
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
