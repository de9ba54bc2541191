import type { Response } from 'express';
import type { ServerContext } from '../../context.js';
import { listPosts } from '../community/queries.js';
import type { ViewableWebsite } from '../website/publicAccess.js';
import type { BoardQuery, PostForm } from './schemas.js';
import { sendTemplate } from './templates.js';
import { SITE_TRANSLATIONS } from './translations.js';
import { buildLayoutView, buildPostViews, buildSectionViews, buildSiteHref } from './views.js';

const HOME_POST_COUNT = 4;
const BOARD_PAGE_SIZE = 20;
const NEUTRAL_ACCENT_COLOR = '#5B6577';

interface BoardPageOptions extends BoardQuery {
  refusal?: { message: string; form: PostForm; invalidFields: string[] };
}

/** Takes nothing from a website, so that an unpublished one looks like an unknown one. */
export function sendUnavailablePage(response: Response): void {
  const language = response.req.acceptsLanguages('en', 'zh') === 'zh' ? 'zh' : 'en';
  response.status(404).vary('Accept-Language');
  sendTemplate(response, 'unavailable', NEUTRAL_ACCENT_COLOR, {
    translations: SITE_TRANSLATIONS[language],
  });
}

export async function sendHomePage(
  context: ServerContext,
  response: Response,
  website: ViewableWebsite,
): Promise<void> {
  const { items, nextCursor } = await listPosts(context, website.orgId, {
    status: 'visible',
    limit: HOME_POST_COUNT,
  });
  sendTemplate(response, 'home', website.accentColor, {
    ...buildLayoutView(context, website, ''),
    sections: buildSectionViews(website),
    posts: buildPostViews(website, items),
    allPostsHref: nextCursor && buildSiteHref(website, '/board'),
  });
}

export async function sendBoardPage(
  context: ServerContext,
  response: Response,
  website: ViewableWebsite,
  { cursor, result, refusal }: BoardPageOptions,
): Promise<void> {
  const { items, nextCursor } = await listPosts(context, website.orgId, {
    status: 'visible',
    limit: BOARD_PAGE_SIZE,
    cursor,
  });
  sendTemplate(response, 'board', website.accentColor, {
    ...buildLayoutView(context, website, '/board'),
    posts: buildPostViews(website, items),
    newestPostsHref: cursor && buildSiteHref(website, '/board'),
    olderPostsHref: nextCursor && buildSiteHref(website, '/board', { cursor: nextCursor }),
    result,
    refusal,
  });
}
