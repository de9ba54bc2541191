import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../../http/schemas.js';
import { attachmentReferenceSchema, attachmentSchema } from '../media/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_TITLE_LENGTH = 100;
const MAX_DESCRIPTION_LENGTH = 100_000;
const MAX_COMMENT_LENGTH = 2000;
const MAX_ASSIGNEE_COUNT = 200;
const MAX_ATTACHMENT_COUNT = 9;

const taskStatusSchema = z.enum(['open', 'done', 'cancelled']).meta({ id: 'TaskStatus' });
const completionModeSchema = z
  .enum(['any', 'all'])
  .meta({ description: 'Whether one assignee completes the task, or each must.' });

export const taskSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    title: z.string(),
    description: z.string(),
    creatorId: idSchema,
    creator: userSummarySchema,
    assigneeIds: z.array(idSchema),
    assignees: z.array(
      z.object({ user: userSummarySchema, completedAt: timestampSchema.nullable() }),
    ),
    completionMode: completionModeSchema,
    dueAt: timestampSchema.nullable(),
    status: taskStatusSchema,
    attachments: z.array(attachmentSchema),
    closedAt: timestampSchema.nullable(),
    closedBy: userSummarySchema.nullable(),
    createdAt: timestampSchema,
    canEdit: z.boolean(),
  })
  .meta({ id: 'Task' });
export type Task = z.infer<typeof taskSchema>;

const taskContentSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).trim().min(1),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  assigneeIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_ASSIGNEE_COUNT)
    .overwrite((ids) => [...new Set(ids)]),
  completionMode: completionModeSchema,
  dueAt: timestampSchema.nullable(),
  attachments: z.array(attachmentReferenceSchema).max(MAX_ATTACHMENT_COUNT),
});
export type TaskContent = z.output<typeof taskContentSchema>;

export const newTaskSchema = taskContentSchema
  .partial({ description: true, completionMode: true, dueAt: true, attachments: true })
  .extend({ id: idSchema.optional() });
export type NewTask = z.output<typeof newTaskSchema>;

export const taskChangesSchema = taskContentSchema.extend({ status: taskStatusSchema }).partial();
export type TaskChanges = z.output<typeof taskChangesSchema>;

export const taskListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['all', 'assigned', 'created']).default('all'),
  progress: z
    .enum(['open', 'finished'])
    .default('open')
    .meta({ description: 'Applies to the scopes `assigned` and `created`.' }),
});
export type TaskListQuery = z.output<typeof taskListQuerySchema>;

export const taskCommentSchema = z
  .object({
    id: idSchema,
    taskId: idSchema,
    authorId: idSchema,
    author: userSummarySchema,
    text: z.string(),
    createdAt: timestampSchema,
    canEdit: z.boolean(),
  })
  .meta({ id: 'TaskComment' });
export type TaskComment = z.infer<typeof taskCommentSchema>;

export const commentTextSchema = z.object({
  text: createTextSchema(MAX_COMMENT_LENGTH).trim().min(1),
});
export const newTaskCommentSchema = commentTextSchema.extend({ id: idSchema.optional() });
export type NewTaskComment = z.output<typeof newTaskCommentSchema>;

export const taskParamsSchema = orgParamsSchema.extend({ taskId: idSchema });
export const taskCommentParamsSchema = taskParamsSchema.extend({ commentId: idSchema });
export type TaskCommentParams = z.output<typeof taskCommentParamsSchema>;
