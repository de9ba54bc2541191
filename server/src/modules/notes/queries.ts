import { sql, type SelectQueryBuilder } from 'kysely';
import type { UserContext } from '../../context.js';
import { matchesSearchText } from '../../db/expressions.js';
import type { DB } from '../../db/generated.js';
import { fetchPage } from '../../db/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import type { Page, PageQuery } from '../../http/schemas.js';
import type { Note, NoteListQuery, NoteTag } from './schemas.js';

export type NoteRow = Note & { editSessionId: string | null };

export function selectOwnNotes({ db, userId }: UserContext): SelectQueryBuilder<DB, 'notes', Note> {
  return db
    .selectFrom('notes')
    .select(['id', 'userId', 'title', 'body', 'tags', 'version', 'isConflictCopy', 'updatedAt'])
    .where('userId', '=', userId);
}

export function listNotes(context: UserContext, listQuery: NoteListQuery): Promise<Page<Note>> {
  const { searchText, tag } = listQuery;
  let query = selectOwnNotes(context);
  if (searchText) query = query.where(matchesSearchText('searchText', searchText));
  if (tag) query = query.where('tags', '@>', sql.val([tag]));
  return fetchPage(query, listQuery, { keys: ['updatedAt', 'id'], direction: 'desc' });
}

export function listNoteTags(context: UserContext, pageQuery: PageQuery): Promise<Page<NoteTag>> {
  const tags = selectOwnNotes(context)
    .clearSelect()
    .select(sql<string>`unnest(tags)`.as('name'))
    .distinct();
  const query = context.db.selectFrom(tags.as('tags')).select('name');
  return fetchPage(query, pageQuery, { keys: ['name'], direction: 'asc' });
}

export function getNote(
  context: UserContext,
  noteId: string,
  { isLocked = false } = {},
): Promise<NoteRow> {
  return selectOwnNotes(context)
    .select('editSessionId')
    .where('id', '=', noteId)
    .$if(isLocked, (query) => query.forUpdate())
    .executeTakeFirstOrThrow(() => new NotFoundError('Note', noteId));
}
