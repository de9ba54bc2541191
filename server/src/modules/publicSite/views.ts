import { DateTime } from 'luxon';
import type { ServerContext } from '../../context.js';
import type { CommunityPost } from '../community/schemas.js';
import { presentAttachment } from '../media/service.js';
import type { ViewableWebsite } from '../website/publicAccess.js';
import { buildSitePath } from '../website/slugs.js';
import { renderSectionHtml, type ImageAttributesByUrl } from './sectionHtml.js';
import { SITE_TRANSLATIONS } from './translations.js';

const graphemeSegmenter = new Intl.Segmenter();

/** A server-relative URL within the site. In a preview it carries the preview token. */
export function buildSiteHref(
  { slug, previewToken }: ViewableWebsite,
  subpath: string,
  query: Record<string, string> = {},
): string {
  const queryString = String(
    new URLSearchParams(previewToken ? { ...query, previewToken } : query),
  );
  return buildSitePath(slug) + subpath + (queryString && `?${queryString}`);
}

function getInitial(name: string): string {
  return graphemeSegmenter.segment(name).containing(0)?.segment.toUpperCase() ?? '';
}

function buildSectionAnchor(index: number): string {
  return `section-${index + 1}`;
}

/** What the head, header and footer show on the page at `subpath`. */
export function buildLayoutView(
  { config, clock }: ServerContext,
  website: ViewableWebsite,
  subpath: '' | '/board',
): object {
  const { title, intro, images, logoUrl } = website;
  const siteUrl = config.PUBLIC_URL + buildSitePath(website.slug);
  const logo = images.find((image) => presentAttachment(image).url === logoUrl);
  const linkPreviewImage = logo ?? images[0];
  const homeHref = subpath === '' ? '' : buildSiteHref(website, '');

  return {
    title,
    intro,
    translations: SITE_TRANSLATIONS[website.language],
    isPreview: website.previewToken !== undefined,
    reviewsPosts: website.reviewsPosts,
    canonicalUrl: siteUrl + subpath,
    description: (intro || title).replace(/\s+/g, ' '),
    linkPreviewImageUrl: linkPreviewImage && `${siteUrl}/images/${linkPreviewImage.id}`,
    logoSrc: logo && buildSiteHref(website, `/images/${logo.id}`, { size: 'thumbnail' }),
    initial: getInitial(title),
    homeHref,
    sectionLinks: website.sections.map(({ heading }, index) => ({
      heading,
      href: `${homeHref}#${buildSectionAnchor(index)}`,
    })),
    formAction: buildSiteHref(website, '/board'),
    year: DateTime.fromJSDate(clock.now(), { zone: website.timeZone }).year,
  };
}

export function buildSectionViews(website: ViewableWebsite): object[] {
  const images: ImageAttributesByUrl = new Map();
  for (const { id, url, width, height } of website.images.map(presentAttachment)) {
    const src = buildSiteHref(website, `/images/${id}`);
    images.set(url, { src, width: String(width), height: String(height) });
  }

  return website.sections.map(({ heading, bodyMarkdown }, index) => ({
    heading,
    anchor: buildSectionAnchor(index),
    bodyHtml: renderSectionHtml(bodyMarkdown, images),
  }));
}

export function buildPostViews(website: ViewableWebsite, posts: CommunityPost[]): object[] {
  const { locale } = SITE_TRANSLATIONS[website.language];
  return posts.map(({ authorName, text, createdAt }) => {
    const localTime = DateTime.fromISO(createdAt, { zone: website.timeZone, locale });
    return {
      authorName,
      text,
      createdAt,
      initial: getInitial(authorName),
      dateText: localTime.toLocaleString(DateTime.DATE_FULL),
    };
  });
}
