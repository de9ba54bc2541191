import type { ServerContext } from '../../context.js';
import type { MediaRow } from '../media/service.js';
import { isPreviewTokenValid } from './previewTokens.js';
import { selectWebsites, type WebsiteRow } from './queries.js';
import { slugSchema } from './schemas.js';

export interface ViewableWebsite extends WebsiteRow {
  timeZone: string;
  /** The uploads that the website references. No other upload may be served with it. */
  images: MediaRow[];
  /** Set only when the request carried a valid one. */
  previewToken?: string;
}

/** Returns the website at `slug` if it is published or `previewToken` is valid for it. */
export async function findViewableWebsite(
  context: ServerContext,
  slug: string,
  previewToken?: string,
): Promise<ViewableWebsite | undefined> {
  const { data: normalizedSlug } = slugSchema.safeParse(slug);
  if (!normalizedSlug) return undefined;

  const website = await selectWebsites(context)
    .innerJoin('orgs', 'orgs.id', 'websites.orgId')
    .select('timeZone')
    .where('slug', '=', normalizedSlug)
    .executeTakeFirst();
  if (!website) return undefined;

  const isPreview =
    previewToken !== undefined && (await isPreviewTokenValid(context, website.orgId, previewToken));
  if (!website.published && !isPreview) return undefined;

  const images = await context.db
    .selectFrom('mediaReferences')
    .innerJoin('media', 'media.id', 'mediaReferences.mediaId')
    .selectAll('media')
    .where((row) => row.and({ resource: 'website', recordId: website.id }))
    .orderBy('media.createdAt')
    .execute();
  return { ...website, images, previewToken: isPreview ? previewToken : undefined };
}
