import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { MemberContext, ServerContext, UserContext } from '../../context.js';
import { matchesAnyId } from '../../db/expressions.js';
import type { Media } from '../../db/generated.js';
import { findMemberContext } from '../../http/authorization.js';
import { InvalidFieldError, NotFoundError } from '../../http/errors.js';
import { MEDIA_URL_PREFIX, type Attachment } from './schemas.js';

export type MediaRow = Selectable<Media>;

/** A record that shows uploads. `resource` selects its module's `MediaAccessRule`. */
export interface ReferencingRecord {
  orgId: string | null;
  resource: string;
  id: string;
}

export function presentAttachment(media: MediaRow): Attachment {
  const { id, name, mime, size, width, height, isPhoto } = media;
  return { id, url: MEDIA_URL_PREFIX + id, name, mime, size, width, height, isPhoto };
}

/** Selects the upload whose id is in `idColumn`, without checking access. */
export function selectAttachment(idColumn: string): RawBuilder<Attachment | null> {
  return sql`(
    select json_build_object(
      'id', id, 'url', ${MEDIA_URL_PREFIX}::text || id, 'name', name, 'mime', mime, 'size', size,
      'width', width, 'height', height, 'isPhoto', is_photo
    )
    from media where media.id = ${sql.ref(idColumn)}
  )`;
}

async function canReadMedia(context: UserContext, media: MediaRow): Promise<boolean> {
  const memberContext = media.orgId ? await findMemberContext(context, media.orgId) : undefined;
  if (media.orgId && !memberContext) return false;
  if (media.uploaderId === context.userId) return true;

  const references = await context.db
    .selectFrom('mediaReferences')
    .select(['resource', sql<string[]>`array_agg(record_id)`.as('recordIds')])
    .where('mediaId', '=', media.id)
    .groupBy('resource')
    .execute();
  const rules = context.modules.flatMap((module) => module.mediaAccessRules ?? []);

  for (const { resource, recordIds } of references) {
    const rule = rules.find((candidate) => candidate.resource === resource);
    if (!rule) throw new Error(`No MediaAccessRule is registered for resource "${resource}"`);

    const isReadable =
      rule.scope === 'user'
        ? await rule.canReadAny(context, recordIds)
        : memberContext && (await rule.canReadAny(memberContext, recordIds));
    if (isReadable) return true;
  }
  return false;
}

export async function getReadableMedia(context: UserContext, mediaId: string): Promise<MediaRow> {
  const media = await context.db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', mediaId)
    .executeTakeFirst();

  if (!media || !(await canReadMedia(context, media))) throw new NotFoundError('File', mediaId);
  return media;
}

/** Throws a 404 error unless the caller can read the upload and it belongs to `orgId`. */
export async function resolveAttachment(
  context: UserContext,
  orgId: string | null,
  url: string,
): Promise<Attachment> {
  const media = await getReadableMedia(context, url.slice(MEDIA_URL_PREFIX.length));
  if (media.orgId !== orgId) throw new NotFoundError('File', media.id);
  return presentAttachment(media);
}

/** Throws a 404 error unless the caller can read the upload and it belongs to the caller's org. */
export async function getOrgMedia(context: MemberContext, mediaId: string): Promise<MediaRow> {
  const media = await getReadableMedia(context, mediaId);
  if (media.orgId !== context.orgId) throw new NotFoundError('File', mediaId);
  return media;
}

/** Returns those of `urls` that the caller uploaded to the org. */
export async function listOwnUploads(
  { db, orgId, userId }: MemberContext,
  urls: string[],
): Promise<Attachment[]> {
  const mediaIds = urls.map((url) => url.slice(MEDIA_URL_PREFIX.length));
  const rows = await db
    .selectFrom('media')
    .selectAll()
    .where((row) => row.and({ orgId, uploaderId: userId }))
    .where(matchesAnyId('id', mediaIds))
    .execute();
  return rows.map(presentAttachment);
}

export async function resolveOwnUpload(context: MemberContext, url: string): Promise<Attachment> {
  const [upload] = await listOwnUploads(context, [url]);
  if (!upload) throw new NotFoundError('File', url);
  return upload;
}

export async function renameMedia(
  { db }: ServerContext,
  mediaId: string,
  name: string,
): Promise<void> {
  await db.updateTable('media').set({ name }).where('id', '=', mediaId).execute();
}

/** The caller must be able to read `attachments`, as `resolveAttachment` ensures. */
export async function addMediaReferences(
  { db }: ServerContext,
  { orgId, resource, id: recordId }: ReferencingRecord,
  attachments: Attachment[],
): Promise<void> {
  const mediaIds = attachments.map((attachment) => attachment.id);
  if (mediaIds.length === 0) return;

  await db
    .updateTable('media')
    .set({ unreferencedSince: null })
    .where(matchesAnyId('id', mediaIds))
    .execute();
  await db
    .insertInto('mediaReferences')
    .values(mediaIds.map((mediaId) => ({ mediaId, orgId, resource, recordId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Call it when records are deleted. */
export async function deleteMediaReferences(
  { db }: ServerContext,
  resource: string,
  recordIds: string[],
): Promise<void> {
  await db
    .deleteFrom('mediaReferences')
    .where('resource', '=', resource)
    .where(matchesAnyId('recordId', recordIds))
    .execute();
}

/** Call it whenever a record is saved. Returns the attachments in the order of `urls`. */
export async function setMediaReferences(
  context: UserContext,
  record: ReferencingRecord,
  urls: string[],
): Promise<Attachment[]> {
  // Resolved first: the caller may be able to read an upload only through this same record.
  const attachments: Attachment[] = [];
  for (const url of urls) attachments.push(await resolveAttachment(context, record.orgId, url));

  await deleteMediaReferences(context, record.resource, [record.id]);
  await addMediaReferences(context, record, attachments);
  return attachments;
}

export function requirePhotos(field: string, attachments: Attachment[]): void {
  const document = attachments.find((attachment) => !attachment.isPhoto);
  if (document) {
    throw new InvalidFieldError(field, 'image_required', `${document.url} is not a photo`);
  }
}
