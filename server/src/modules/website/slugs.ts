import { randomBytes } from 'node:crypto';
import { slugSchema } from './schemas.js';

const MAX_PROPOSED_LENGTH = 40;
const SUFFIX_BYTE_COUNT = 3;

/** Yields the slug of `orgName` if it has one, then an endless series with random suffixes. */
export function* proposeSlugs(orgName: string): Iterable<string> {
  const asciiName = orgName
    .normalize('NFKD')
    .replace(/[\p{Mark}'’]/gu, '')
    .replace(/[^a-z0-9]+/gi, '-')
    .slice(0, MAX_PROPOSED_LENGTH)
    .replace(/^-|-$/g, '');
  const { data: slug } = slugSchema.safeParse(asciiName);

  if (slug) yield slug;
  while (true) yield `${slug ?? 'site'}-${randomBytes(SUFFIX_BYTE_COUNT).toString('hex')}`;
}

export function buildSitePath(slug: string): string {
  return `/sites/${slug}`;
}
