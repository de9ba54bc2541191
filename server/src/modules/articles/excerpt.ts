import MarkdownIt from 'markdown-it';

const MAX_EXCERPT_LENGTH = 160;
const markdownParser = new MarkdownIt();

/** Returns the start of the first paragraph that has text, without Markdown syntax. */
export function buildExcerpt(markdown: string): string {
  const tokens = markdownParser.parse(markdown, {});
  const paragraphs = tokens
    .filter((_token, index) => tokens[index - 1]?.type === 'paragraph_open')
    .map(({ children }) =>
      (children ?? [])
        .filter((token) => token.type !== 'image')
        .map((token) => (token.tag === 'br' ? ' ' : token.content))
        .join('')
        .trim(),
    );

  const characters = Array.from(paragraphs.find((text) => text !== '') ?? '');
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
