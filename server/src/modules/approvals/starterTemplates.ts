import type { MemberContext } from '../../context.js';
import type { OrgType } from '../../db/generated.js';
import { languageSchema, type Language, type LocalizedText } from '../../language.js';
import { listBuiltInTemplates, localizeField } from './builtInTemplates.js';
import { DEPARTMENT_HEAD, type ApprovalField } from './templateSchemas.js';
import { insertTemplate } from './templates.js';

interface StarterField {
  label: LocalizedText;
  type: ApprovalField['type'];
  isRequired?: boolean;
  options?: Record<Language, string[]>;
}

const STARTER_FIELDS = {
  amount: { type: 'money', label: { en: 'Amount', zh: '金额' } },
  budget: { type: 'money', label: { en: 'Budget', zh: '预算' } },
  date: { type: 'date', label: { en: 'Date', zh: '日期' } },
  dayCount: { type: 'number', label: { en: 'Number of days', zh: '天数' } },
  destination: { type: 'text', label: { en: 'Destination', zh: '目的地' } },
  event: { type: 'text', label: { en: 'Event', zh: '活动' } },
  item: { type: 'text', label: { en: 'Item', zh: '物品' } },
  quantity: { type: 'number', label: { en: 'Quantity', zh: '数量' } },
  reason: { type: 'text', label: { en: 'Reason', zh: '事由' } },
  receipts: { type: 'attachment', label: { en: 'Receipts', zh: '票据' }, isRequired: false },
  category: {
    type: 'choice',
    label: { en: 'Category', zh: '类别' },
    options: { en: ['Travel', 'Meals', 'Supplies', 'Other'], zh: ['差旅', '餐饮', '用品', '其他'] },
  },
} satisfies Record<string, StarterField>;
type FieldKey = keyof typeof STARTER_FIELDS;

interface StarterTemplate {
  name: LocalizedText;
  fieldKeys: FieldKey[];
}

const EXPENSE_CLAIM: StarterTemplate = {
  name: { en: 'Expense claim', zh: '费用报销' },
  fieldKeys: ['amount', 'date', 'category', 'reason', 'receipts'],
};
const PURCHASE_REQUEST: StarterTemplate = {
  name: { en: 'Purchase request', zh: '采购申请' },
  fieldKeys: ['item', 'quantity', 'amount', 'reason'],
};

const STARTER_TEMPLATES: Record<OrgType, StarterTemplate[]> = {
  company: [
    EXPENSE_CLAIM,
    PURCHASE_REQUEST,
    {
      name: { en: 'Business trip', zh: '出差申请' },
      fieldKeys: ['destination', 'date', 'dayCount', 'budget', 'reason'],
    },
  ],
  association: [
    EXPENSE_CLAIM,
    { name: { en: 'Event proposal', zh: '活动申请' }, fieldKeys: ['event', 'date', 'budget'] },
  ],
  school: [
    EXPENSE_CLAIM,
    PURCHASE_REQUEST,
    { name: { en: 'Field trip', zh: '校外活动' }, fieldKeys: ['destination', 'date', 'budget'] },
  ],
  family: [
    { name: { en: 'Pocket money', zh: '零花钱' }, fieldKeys: ['amount', 'reason'] },
    { name: { en: 'Going out', zh: '外出申请' }, fieldKeys: ['destination', 'date'] },
  ],
};

function buildField(key: FieldKey, language: Language): ApprovalField {
  const { type, label, isRequired = true, options }: StarterField = STARTER_FIELDS[key];
  return { key, type, isRequired, label: label[language], options: options?.[language] ?? [] };
}

/** Adds the templates of the org's type and the built-in ones, in the caller's language. */
export async function createStarterTemplates(context: MemberContext): Promise<void> {
  const creator = await context.db
    .selectFrom('users')
    .select('language')
    .where('id', '=', context.userId)
    .executeTakeFirstOrThrow();
  const language = languageSchema.parse(creator.language);

  for (const { name, fieldKeys } of STARTER_TEMPLATES[context.org.type]) {
    await insertTemplate(context, {
      name: name[language],
      fields: fieldKeys.map((key) => buildField(key, language)),
      approverChain: [context.userId],
    });
  }
  for (const { kind, name, fields, isHrFeature } of listBuiltInTemplates(context)) {
    if (isHrFeature && context.org.type === 'family') continue;
    await insertTemplate(context, {
      kind,
      name: name[language],
      fields: fields.map((field) => localizeField(field, language)),
      approverChain: [DEPARTMENT_HEAD],
    });
  }
}
