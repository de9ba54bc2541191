import { TASK } from '@/dev/testing/affairsApp';
import { PEER, USER } from '@/dev/testing/fixtures';
import { arrangeTasks, getDueGroup, predictTaskProgress, splitTaskText } from './taskRules';

const TIME = '2027-01-04T12:00:00.000Z';

it.each([
  ['2027-01-04T11:59', 'overdue'],
  ['2027-01-04T23:59', 'today'],
  ['2027-01-05T00:00', 'upcoming'],
  [null, 'noDate'],
])('groups the local due time %s as %s at noon on January 4', (dueAt, expectedGroup) => {
  expect(getDueGroup(dueAt, Date.parse('2027-01-04T12:00'))).toBe(expectedGroup);
});

it('sorts open tasks by due time with undated tasks last', () => {
  const tasks = [TASK, { ...TASK, id: 'dated', dueAt: TIME }];

  const arrangedTasks = arrangeTasks(tasks, { scope: 'assigned', progress: 'open' }, USER.id);

  expect(arrangedTasks.map(({ id }) => id)).toEqual(['dated', TASK.id]);
});

it.each([
  ['any', null, 'done'],
  ['all', null, 'open'],
  ['all', TIME, 'done'],
])(
  'predicts that a completion in mode %s, with the other completedAt %s, gives status %s',
  (completionMode, completedAt, expectedStatus) => {
    const task = {
      ...TASK,
      completionMode,
      assigneeIds: [USER.id, PEER.id],
      assignees: [...TASK.assignees, { user: PEER, completedAt }],
    };

    expect(predictTaskProgress(task, 'done', USER, TIME).status).toBe(expectedStatus);
  },
);

it.each([
  ['one line', 'Call Omar', { title: 'Call Omar', description: '' }],
  ['two lines', 'Call Omar\nBy noon', { title: 'Call Omar', description: 'Call Omar\nBy noon' }],
  [
    'an emoji across the limit',
    `${'x'.repeat(99)}😀`,
    { title: 'x'.repeat(99), description: `${'x'.repeat(99)}😀` },
  ],
])('splits text with %s', (_description, text, expectedContent) => {
  expect(splitTaskText(text)).toEqual(expectedContent);
});
