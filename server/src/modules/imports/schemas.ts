import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';
import { monthSchema } from '../wallet/schemas.js';
import { reasonCodeSchema } from './reasonCodes.js';

export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 50 * 1024 * 1024,
  rowCount: 20_000,
  columnCount: 200,
  /** The header is one of this many non-empty rows at the top of a sheet. */
  leadingRowCount: 20,
};

const kindSchema = z.enum(['roster', 'salarySlips', 'customers']).meta({ id: 'ImportKind' });
export type ImportKind = z.infer<typeof kindSchema>;

const fieldSchema = z
  .enum([
    'name',
    'email',
    'phone',
    'department',
    'position',
    'hireDate',
    'employmentType',
    'status',
    'month',
    'gross',
    'deductions',
    'net',
    'memberId',
    'company',
    'tags',
    'owner',
    'customerId',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.infer<typeof fieldSchema>;

const columnTargetSchema = z
  .enum([...fieldSchema.options, 'ignored'])
  .meta({ id: 'ImportColumnTarget' });
export type ColumnTarget = z.infer<typeof columnTargetSchema>;

const encodingSchema = z
  .enum([
    'utf-8',
    'windows-1252',
    'gb18030',
    'big5',
    'shift_jis',
    'euc-kr',
    'windows-1250',
    'windows-1251',
    'macintosh',
    'utf-16le',
    'utf-16be',
  ])
  .meta({ id: 'ImportEncoding' });

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst', 'yearFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const decimalSeparatorSchema = z.enum(['point', 'comma']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

const answersSchema = z
  .object({ dateOrder: dateOrderSchema, decimalSeparator: decimalSeparatorSchema })
  .partial()
  .meta({ id: 'ImportAnswers' });
export type ImportAnswers = z.infer<typeof answersSchema>;

export const importSourceSchema = z.object({
  kind: kindSchema,
  fileId: idSchema.meta({ description: 'An upload of this org: a CSV or .xlsx file.' }),
  encoding: encodingSchema.optional().meta({ description: 'Of a CSV file. Defaults to UTF-8.' }),
  sheetIndex: z.coerce.number().int().min(0).optional(),
  headerRowNumber: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .meta({ description: 'Counted from 1. 0 means that the sheet has no header.' }),
});
export type ImportSource = z.output<typeof importSourceSchema>;

const importSettingsSchema = importSourceSchema.extend({
  ...answersSchema.shape,
  // A query string with one value has no array.
  mapping: z
    .preprocess(
      (value) => [value].flat(),
      z.array(columnTargetSchema).max(IMPORT_LIMITS.columnCount),
    )
    .optional()
    .meta({ description: 'One target per column. Defaults to the proposed mapping.' }),
  month: monthSchema.optional().meta({ description: 'For salary slips without a month column.' }),
});
export type ImportSettings = z.output<typeof importSettingsSchema>;

const columnSchema = z
  .object({
    letter: z.string(),
    header: z.string(),
    examples: z.array(z.string()),
    target: columnTargetSchema,
  })
  .meta({ id: 'ImportColumn' });
export type ImportColumn = z.infer<typeof columnSchema>;

export const importLayoutSchema = z
  .object({
    format: z.enum(['csv', 'xlsx']),
    sheetNames: z.array(z.string()),
    sheetIndex: z.int(),
    headerRowNumber: z.int(),
    leadingRows: z.array(z.object({ rowNumber: z.int(), text: z.string() })),
    rowCount: z.int(),
    columns: z.array(columnSchema),
    fields: z.array(fieldSchema),
    requiredFields: z
      .array(z.array(fieldSchema))
      .meta({ description: 'A mapping needs one field of each group.' }),
  })
  .meta({ id: 'ImportLayout' });
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const cellReferenceSchema = z
  .object({ rowNumber: z.int(), letter: z.string(), header: z.string(), text: z.string() })
  .meta({ id: 'ImportCell' });
export type CellReference = z.infer<typeof cellReferenceSchema>;

const valueSchema = z.union([z.string(), z.number()]);

const questionSchema = z
  .object({
    field: fieldSchema,
    cell: cellReferenceSchema,
    options: z.array(z.object({ answer: answersSchema, value: valueSchema })),
  })
  .meta({ id: 'ImportQuestion' });
export type ImportQuestion = z.infer<typeof questionSchema>;

export type ReasonCode = z.infer<typeof reasonCodeSchema>;

export const importCountsSchema = z
  .object({ added: z.int(), updated: z.int(), skipped: z.int(), invalid: z.int() })
  .meta({ id: 'ImportCounts' });
export type ImportCounts = z.infer<typeof importCountsSchema>;

const outcomeSchema = importCountsSchema.keyof().meta({ id: 'ImportOutcome' });

const changeSchema = z
  .object({ field: fieldSchema, previousValue: valueSchema.nullable(), value: valueSchema })
  .meta({ id: 'ImportChange' });
export type FieldChange = z.infer<typeof changeSchema>;

const previewRowSchema = z
  .object({
    rowNumber: z.int(),
    outcome: outcomeSchema,
    title: z.string(),
    identifier: z
      .string()
      .nullish()
      .meta({ description: 'The email address or phone number of the matched member.' }),
    changes: z.array(changeSchema),
    reason: z
      .object({
        code: reasonCodeSchema,
        field: fieldSchema.optional(),
        cell: cellReferenceSchema.optional(),
        otherRowNumber: z.int().optional(),
      })
      .optional(),
  })
  .meta({ id: 'ImportRow' });
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const previewQuerySchema = importSettingsSchema.extend({
  ...pageQuerySchema.shape,
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'Expected a nextCursor of this list')
    .optional(),
  outcome: outcomeSchema.optional(),
});
export type PreviewQuery = z.output<typeof previewQuerySchema>;

export const importPreviewSchema = createPageSchema(previewRowSchema)
  .extend({
    question: questionSchema
      .nullable()
      .meta({ description: 'While set, the preview is empty. Repeat the request with an answer.' }),
    counts: importCountsSchema,
    newDepartmentCount: z.int(),
    digest: z.string().meta({ description: 'Identifies the additions and updates.' }),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importRequestSchema = importSettingsSchema.extend({
  expectedDigest: z
    .string()
    .optional()
    .meta({ description: 'Refuses the import unless it does what that preview showed.' }),
});
export type ImportRequest = z.output<typeof importRequestSchema>;

export const importProgressSchema = z.object({
  fileId: idSchema,
  savedCount: z.int(),
  totalCount: z.int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
