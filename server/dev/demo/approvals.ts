import { DateTime } from 'luxon';
import type { ServerContext } from '../../src/context.js';
import type { Decision, NewRequest } from '../../src/modules/approvals/requestSchemas.js';
import { decideRequest, submitRequest } from '../../src/modules/approvals/service.js';
import { updateTemplate } from '../../src/modules/approvals/templates.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { createPdf, storeDemoFile } from './media.js';
import type { DemoOrg, DemoPerson } from './people.js';

interface DemoRequest {
  org?: DemoOrg;
  templateName: string;
  requester: DemoPerson;
  daysAgo: number;
  values: NewRequest['values'];
  /** The value of the `date` field, in days from today. */
  dateOffset?: number;
  receiptLines?: string[];
  decisions?: [approver: DemoPerson, action: Decision['action'], comment?: string][];
}

const COMPANY_CHAINS: Record<string, DemoPerson[]> = {
  'Expense claim': ['sofia', 'maya'],
  'Purchase request': ['ivy', 'sofia'],
};

const DEMO_REQUESTS: DemoRequest[] = [
  {
    templateName: 'Expense claim',
    requester: 'omar',
    daysAgo: 1,
    dateOffset: -2,
    values: { amount: 24850, category: 'Travel', reason: 'Train and lunch, client visit' },
    receiptLines: ['Return train ticket: $186.00', 'Lunch with Harbor Foods: $62.50'],
    decisions: [['sofia', 'approve', 'Within the travel budget.']],
  },
  {
    templateName: 'Business trip',
    requester: 'daniel',
    daysAgo: 0.2,
    dateOffset: 12,
    values: { destination: 'Chicago', dayCount: 3, budget: 135000, reason: 'Packaging trade show' },
  },
  {
    templateName: 'Expense claim',
    requester: 'leo',
    daysAgo: 5,
    dateOffset: -6,
    values: { amount: 6420, category: 'Supplies', reason: 'Paper samples' },
    decisions: [
      ['sofia', 'approve'],
      ['maya', 'approve'],
    ],
  },
  {
    templateName: 'Purchase request',
    requester: 'maya',
    daysAgo: 2,
    values: { item: 'Standing desks', quantity: 2, amount: 89800, reason: 'For the new designers' },
    decisions: [['ivy', 'approve']],
  },
  {
    templateName: 'Purchase request',
    requester: 'maya',
    daysAgo: 9,
    values: { item: 'Espresso machine', quantity: 1, amount: 149900, reason: 'The old one leaks' },
    decisions: [
      ['ivy', 'approve'],
      ['sofia', 'reject', 'Could you find one under $800?'],
    ],
  },
  {
    org: 'school',
    templateName: 'Field trip',
    requester: 'tomas',
    daysAgo: 1,
    dateOffset: 20,
    values: { destination: 'Science museum', budget: 42000 },
  },
  {
    org: 'school',
    templateName: 'Expense claim',
    requester: 'maya',
    daysAgo: 4,
    dateOffset: -5,
    values: { amount: 3875, category: 'Supplies', reason: 'Book fair posters' },
    decisions: [['grace', 'approve', 'Thank you!']],
  },
  {
    org: 'family',
    templateName: 'Pocket money',
    requester: 'lily',
    daysAgo: 0.1,
    values: { amount: 1500, reason: 'Birthday present for Emma' },
  },
];

async function getTemplateId({ db }: ServerContext, org: DemoOrg, name: string): Promise<string> {
  const { id } = await db
    .selectFrom('approvalTemplates')
    .select('id')
    .where('orgId', '=', getDemoId(org))
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return id;
}

async function seedRequest(context: ServerContext, demoRequest: DemoRequest): Promise<void> {
  const {
    org = 'company',
    templateName,
    requester,
    dateOffset,
    receiptLines,
    decisions = [],
  } = demoRequest;
  const minutesAgo = demoRequest.daysAgo * MINUTES_PER_DAY;
  const requesterContext = await createDemoContext(context, org, requester, minutesAgo);
  const values = { ...demoRequest.values };
  if (dateOffset !== undefined) {
    values.date = DateTime.fromJSDate(context.clock.now()).plus({ days: dateOffset }).toISODate();
  }
  if (receiptLines) {
    values.receipts = [
      await storeDemoFile(requesterContext, await createPdf('Receipts.pdf', receiptLines)),
    ];
  }

  const templateId = await getTemplateId(context, org, templateName);
  const { id } = await submitRequest(requesterContext, { templateId, values });
  for (const [step, [approver, action, comment]] of decisions.entries()) {
    const approverContext = await createDemoContext(
      context,
      org,
      approver,
      minutesAgo - (step + 1) * 95,
    );
    await decideRequest(approverContext, id, { action, comment, expectedStep: step });
  }
}

export async function seedApprovals(context: ServerContext): Promise<void> {
  const adminContext = await createDemoContext(context, 'company', 'maya', 30 * MINUTES_PER_DAY);
  for (const [name, approvers] of Object.entries(COMPANY_CHAINS)) {
    await updateTemplate(adminContext, await getTemplateId(context, 'company', name), {
      approverChain: approvers.map(getDemoId),
    });
  }
  for (const demoRequest of DEMO_REQUESTS) await seedRequest(context, demoRequest);
}
