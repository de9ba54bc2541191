import { DateTime } from 'luxon';
import type { ServerContext } from '../../src/context.js';
import { createTaskComment } from '../../src/modules/tasks/comments.js';
import type { NewTask } from '../../src/modules/tasks/schemas.js';
import { createTask, updateTask } from '../../src/modules/tasks/service.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { createPdf, storeDemoFile } from './media.js';
import type { DemoOrg, DemoPerson } from './people.js';

interface DemoTask extends Pick<NewTask, 'title' | 'description' | 'completionMode'> {
  org?: DemoOrg;
  creator: DemoPerson;
  assignees: DemoPerson[];
  due?: { days: number; hour: number };
  fileName?: string;
  comments?: [author: DemoPerson, text: string][];
  completedBy?: DemoPerson[];
}

const DEMO_TASKS: DemoTask[] = [
  {
    title: 'Send venue contract',
    creator: 'sofia',
    assignees: ['maya'],
    due: { days: -1, hour: 17 },
  },
  {
    title: 'Review launch brief',
    description: 'Check the timeline and the budget before the brief goes to Harbor Foods.',
    creator: 'leo',
    assignees: ['maya', 'sofia', 'wei'],
    completionMode: 'all',
    due: { days: 0, hour: 17 },
    fileName: 'Launch brief.pdf',
    completedBy: ['wei'],
    comments: [
      ['wei', 'The design dates work for me.'],
      ['leo', 'Thanks! Page 2 has the new print quote.'],
    ],
  },
  { title: 'Call Harbor Foods', creator: 'omar', assignees: ['maya'], due: { days: 0, hour: 18 } },
  {
    title: 'Plan onboarding week',
    description: 'Desks, laptops and a welcome lunch for the two new designers.',
    creator: 'maya',
    assignees: ['maya', 'priya'],
    due: { days: 4, hour: 17 },
  },
  { title: 'Order new badges', creator: 'wei', assignees: ['maya'] },
  {
    title: 'Confirm emergency contacts',
    creator: 'maya',
    assignees: ['leo', 'omar', 'ana', 'sofia'],
    completionMode: 'all',
    due: { days: 2, hour: 12 },
    completedBy: ['ana', 'omar'],
  },
  {
    title: 'Renew the printer lease',
    creator: 'maya',
    assignees: ['ivy'],
    due: { days: 0, hour: 16 },
  },
  {
    title: 'Book the team photographer',
    creator: 'maya',
    assignees: ['maya'],
    completedBy: ['maya'],
  },
  {
    org: 'school',
    title: 'Find helpers for the book fair',
    creator: 'grace',
    assignees: ['maya', 'hannah'],
    due: { days: 3, hour: 15 },
  },
  {
    org: 'family',
    title: 'Pick up Grandma’s prescription',
    creator: 'david',
    assignees: ['maya'],
    due: { days: 1, hour: 18 },
  },
  { org: 'family', title: 'Water the plants', creator: 'maya', assignees: ['lily'] },
];

async function seedTask(context: ServerContext, demoTask: DemoTask): Promise<void> {
  const {
    org = 'company',
    creator,
    assignees,
    due,
    fileName,
    comments = [],
    completedBy = [],
    ...content
  } = demoTask;
  const creatorContext = await createDemoContext(context, org, creator, 3 * MINUTES_PER_DAY);
  const today = DateTime.fromJSDate(context.clock.now()).startOf('day');
  const file = fileName && (await createPdf(fileName, [content.description ?? content.title]));
  const { id } = await createTask(creatorContext, {
    ...content,
    assigneeIds: assignees.map(getDemoId),
    dueAt: due && today.plus({ days: due.days, hours: due.hour }).toJSDate().toISOString(),
    attachments: file ? [await storeDemoFile(creatorContext, file)] : [],
  });

  for (const person of completedBy) {
    await updateTask(await createDemoContext(context, org, person, 180), id, { status: 'done' });
  }
  for (const [index, [author, text]] of comments.entries()) {
    await createTaskComment(await createDemoContext(context, org, author, 170 - index * 25), id, {
      text,
    });
  }
}

export async function seedTasks(context: ServerContext): Promise<void> {
  for (const demoTask of DEMO_TASKS) await seedTask(context, demoTask);
}
