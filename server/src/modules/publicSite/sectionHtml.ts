import MarkdownIt, { type Token } from 'markdown-it';

const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:|tel:|#|\/files\/)/i;
/** The page's title is its `h1` and a section's heading an `h2`. */
const HEADING_TAGS: Record<string, string> = { h1: 'h3', h2: 'h3', h3: 'h4', h4: 'h5', h5: 'h6' };

/** Maps the `url` of an upload to the attributes of its `img` element. */
export type ImageAttributesByUrl = Map<string, { src: string; width: string; height: string }>;

// Reference links repeat one URL any number of times, which makes the output size quadratic.
const markdownIt = new MarkdownIt({ html: false, linkify: true, breaks: true }).disable(
  'reference',
);
markdownIt.validateLink = (url) => ALLOWED_URL_PATTERN.test(url);
markdownIt.renderer.rules.table_open = () => '<div class="table" tabindex="0"><table>';
markdownIt.renderer.rules.table_close = () => '</table></div>';

/** An image of another host, which the content security policy blocks, becomes its description. */
function adaptImage(token: Token, images: ImageAttributesByUrl): void {
  const attributes = images.get(String(token.attrGet('src')));
  if (attributes) token.attrs = Object.entries({ ...attributes, alt: '', loading: 'lazy' });
  else token.type = 'text';
}

function adaptBlock(token: Token, children: Token[]): void {
  token.tag = HEADING_TAGS[token.tag] ?? token.tag;

  // The content security policy blocks the `style` attribute of an aligned table cell.
  const style = token.attrGet('style');
  if (style) token.attrs = [['class', String(style).replace('text-align:', 'align-')]];

  const isFigure = children.length === 1 && children[0]?.type === 'image';
  if (token.type === 'paragraph_open' && isFigure) token.attrSet('class', 'figure');
}

/** Raw HTML in `bodyMarkdown` is escaped. */
export function renderSectionHtml(bodyMarkdown: string, images: ImageAttributesByUrl): string {
  const tokens = markdownIt.parse(bodyMarkdown, {});
  for (const child of tokens.flatMap((token) => token.children ?? [])) {
    if (child.type === 'image') adaptImage(child, images);
  }
  tokens.forEach((token, index) => adaptBlock(token, tokens[index + 1]?.children ?? []));
  return markdownIt.renderer.render(tokens, markdownIt.options, {});
}
