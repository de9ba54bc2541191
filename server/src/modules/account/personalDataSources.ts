import type { SelectQueryBuilder } from 'kysely';
import type { MemberContext, UserContext } from '../../context.js';
import { iterateRows } from '../../db/pagination.js';
import { selectVisibleCustomers } from '../customers/access.js';

/** Maps each section of a personal data export to its rows. */
export type DataSources = Record<string, AsyncIterable<object>>;

function readRows<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  keys: string[] = ['id'],
): AsyncIterable<Row> {
  return iterateRows(query, { keys, direction: 'asc' });
}

export function listAccountSources({ db, userId }: UserContext): DataSources {
  return {
    notes: readRows(
      db
        .selectFrom('notes')
        .select(['title', 'body', 'tags', 'updatedAt'])
        .where('userId', '=', userId),
    ),
    devices: readRows(
      db
        .selectFrom('devices')
        .select(['name', 'platform', 'createdAt', 'lastSeenAt'])
        .where('userId', '=', userId),
    ),
  };
}

/** What the caller wrote in the org, and the records about them that they may read. */
export function listOrgSources(context: MemberContext): DataSources {
  const { db, orgId, userId } = context;
  return {
    messages: readRows(
      db
        .selectFrom('messages')
        .select(['conversationId', 'kind', 'text', 'attachment', 'card', 'sentAt'])
        .where((row) => row.and({ orgId, senderId: userId, isRecalled: false }))
        .where('kind', '<>', 'notice'),
      ['clientId'],
    ),
    tasks: readRows(
      db
        .selectFrom('tasks')
        .select(['id', 'title', 'description', 'attachments', 'dueAt', 'status', 'createdAt'])
        .where((row) => row.and({ orgId, creatorId: userId })),
    ),
    taskComments: readRows(
      db
        .selectFrom('taskComments')
        .select(['taskId', 'text', 'createdAt'])
        .where((row) => row.and({ orgId, authorId: userId })),
    ),
    approvalRequests: readRows(
      db
        .selectFrom('approvalRequests')
        .select(['templateName', 'fields', 'fieldValues', 'state', 'createdAt'])
        .where((row) => row.and({ orgId, requesterId: userId })),
    ),
    checkIns: readRows(
      db
        .selectFrom('checkIns')
        .select(['workDate', 'kind', 'at', 'lat', 'lng', 'distanceM', 'field', 'note', 'result'])
        .select('isSuperseded')
        .where((row) => row.and({ orgId, userId })),
      ['workDate', 'id'],
    ),
    articles: readRows(
      db
        .selectFrom('articles')
        .select(['title', 'bodyMarkdown', 'coverUrl', 'publishedAt'])
        .where((row) => row.and({ orgId, authorId: userId }))
        .where('publishedAt', 'is not', null),
    ),
    circlePosts: readRows(
      db
        .selectFrom('circlePosts')
        .select(['id', 'text', 'imageUrls', 'createdAt'])
        .where((row) => row.and({ orgId, authorId: userId })),
    ),
    circleComments: readRows(
      db
        .selectFrom('circleComments')
        .select(['postId', 'text', 'createdAt'])
        .where((row) => row.and({ orgId, authorId: userId })),
    ),
    ledgerEntries: readRows(
      db
        .selectFrom('ledgerEntries')
        .select(['kind', 'direction', 'amountCents', 'counterpartyId', 'memo', 'at', 'state'])
        .where((row) => row.and({ orgId, userId })),
      ['at', 'position'],
    ),
    salarySlips: readRows(
      db
        .selectFrom('salarySlips')
        .select(['month', 'grossCents', 'deductionsCents', 'netCents'])
        .select(['grossItems', 'deductionItems'])
        .where((row) => row.and({ orgId, userId }))
        .where('publishedAt', 'is not', null),
      ['month'],
    ),
    events: readRows(
      db
        .selectFrom('events')
        .select(['title', 'location', 'startAt', 'endAt'])
        .where((row) => row.and({ orgId, ownerId: userId })),
    ),
    customerLogEntries: readRows(
      db
        .selectFrom('customerNotes')
        .select(['customerId', 'kind', 'text', 'at'])
        .where((row) => row.and({ orgId, userId }))
        .where('customerId', 'in', selectVisibleCustomers(context).select('id')),
    ),
    trainingRecords: readRows(
      db
        .selectFrom('trainingRecords')
        .select(['title', 'date', 'hours'])
        .where((row) => row.and({ orgId, userId })),
    ),
    performanceRecords: readRows(
      db
        .selectFrom('performanceRecords')
        .select(['period', 'score', 'comment'])
        .where((row) => row.and({ orgId, userId })),
    ),
  };
}
