import { MarkdownIt } from 'react-native-markdown-display';
import { RADII, SPACING, type ThemeColors } from '@/src/constants/theme';
import type { TextFormat } from './previewFormat';

/** Maps the url of an upload to a data URI of its image. */
export type InlineImages = Record<string, string>;

interface ImageToken {
  content: string;
  attrGet(name: string): string | null;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data: https: http:; style-src 'unsafe-inline'";

// `breaks` keeps single line breaks, as the editor's preview does.
const markdownParser = new MarkdownIt({ html: false, linkify: true, breaks: true });
const escapeHtml: (text: string) => string = markdownParser.utils.escapeHtml;

/** An image that is neither an available upload nor on the web shows its description. */
function renderImage(token: ImageToken | undefined, inlineImages: InlineImages): string {
  const url = token?.attrGet('src') ?? '';
  const description = escapeHtml(token?.content ?? '');
  const uploadSource = url.startsWith('/files/') ? inlineImages[url] : undefined;
  const source = /^https?:\/\//i.test(url) ? url : uploadSource;
  return source
    ? `<img src="${escapeHtml(source)}" alt="${description}">`
    : `<span class="absent-image">${description}</span>`;
}

markdownParser.renderer.rules.image = (
  tokens: ImageToken[],
  index: number,
  _options: unknown,
  environment: { inlineImages: InlineImages },
) => renderImage(tokens[index], environment.inlineImages);

/** `-apple-system-body` follows the text size of iOS. Android's web view scales text itself. */
function buildStyleSheet(colors: ThemeColors): string {
  return `
    html { font: 16px Roboto, Helvetica, sans-serif; font: -apple-system-body; -webkit-text-size-adjust: 100%; }
    body { margin: ${SPACING.lg}px; line-height: 1.55; overflow-wrap: break-word; color: ${colors.text}; background: ${colors.surface}; }
    body > :first-child { margin-top: 0; }
    h1, h2, h3, h4, h5, h6 { margin: 1.2em 0 0.5em; line-height: 1.25; font-size: 1em; }
    h1 { font-size: 1.5em; }
    h2 { font-size: 1.25em; }
    h3 { font-size: 1.1em; }
    p, ul, ol, pre, table, blockquote { margin: 0.75em 0; }
    ul, ol { padding-inline-start: 1.5em; }
    a { color: ${colors.link}; }
    hr { border: 0; border-top: 1px solid ${colors.fill}; }
    img { max-width: 100%; border-radius: ${RADII.control}px; }
    .absent-image { display: block; padding: ${SPACING.xl}px; text-align: center; border-radius: ${RADII.control}px; color: ${colors.secondaryText}; background: ${colors.background}; }
    blockquote { padding: 1px ${SPACING.md}px; border-inline-start: 3px solid ${colors.link}; background: ${colors.linkTint}; }
    code { font: 0.875em ui-monospace, monospace; background: ${colors.background}; }
    pre { padding: ${SPACING.md}px; overflow-x: auto; border-radius: ${RADII.tag}px; background: ${colors.background}; }
    table { display: block; overflow-x: auto; border-collapse: collapse; font-size: 0.875em; }
    th { text-align: start; background: ${colors.background}; }
    th, td { padding: ${SPACING.sm}px ${SPACING.md}px; border-bottom: 1px solid ${colors.fill}; }
    .plain-text { white-space: pre-wrap; }
  `;
}

/** A page that needs no script, token or connection. Raw HTML in `text` stays text. */
export function buildDocumentHtml(
  text: string,
  options: { format: TextFormat; colors: ThemeColors; inlineImages: InlineImages },
): string {
  const { format, colors, inlineImages } = options;
  const body =
    format === 'markdown'
      ? markdownParser.render(text, { inlineImages })
      : `<div class="plain-text">${escapeHtml(text)}</div>`;

  return `<!doctype html>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <style>${buildStyleSheet(colors)}</style>
    <body dir="auto">${body}</body>`;
}
