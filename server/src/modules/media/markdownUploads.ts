import MarkdownIt from 'markdown-it';
import { mediaUrlSchema } from './schemas.js';

const markdownParser = new MarkdownIt();

/** Returns the distinct urls of the uploads that `markdown` shows as images, for `setMediaReferences`. */
export function findMarkdownUploadUrls(markdown: string): string[] {
  const urls = markdownParser
    .parse(markdown, {})
    .flatMap((token) => token.children ?? [])
    .filter((token) => token.type === 'image')
    .flatMap((token) => mediaUrlSchema.safeParse(token.attrGet('src')).data ?? []);
  return [...new Set(urls)];
}
