import { screen } from '@testing-library/react-native';
import { createAffairsApp, OWN_TASK, recordBodies, TASK } from '@/dev/testing/affairsApp';
import { rejectWith } from '@/dev/testing/fakeApi';
import { ORG_PATH } from '@/dev/testing/fixtures';
import { advanceTime, fillField, pressButton } from '@/dev/testing/testApp';

const TASK_PATH = `${ORG_PATH}/tasks/${TASK.id}`;

async function openAffairs(tasks) {
  const app = createAffairsApp({ tasks });
  await app.launch();
  await pressButton('Affairs', 'tab');
  await advanceTime(300);
  return app;
}

it('groups the tasks by due date', async () => {
  await openAffairs([TASK, { ...TASK, id: 'task-2', dueAt: '2020-01-01T00:00:00.000Z' }]);

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No date' })).toBeOnTheScreen();
});

it('requires a title and an assignee', async () => {
  await openAffairs([]);
  await pressButton('New task');

  await pressButton('Create task');

  expect(await screen.findByText('Give the task a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose who should do it.')).toBeOnTheScreen();
});

it('moves a task that is completed offline to the finished list', async () => {
  const app = await openAffairs([TASK]);
  await app.setOnline(false);

  await pressButton('Order badges', 'checkbox');

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
  await pressButton('Finished', 'tab');
  expect(await screen.findByRole('checkbox', { name: 'Order badges' })).toBeChecked();
});

it('opens a listed task offline and shows a queued comment', async () => {
  const app = await openAffairs([TASK]);
  await app.setOnline(false);
  await pressButton(/Order badges/);

  await fillField('Add a comment', 'How many?');
  await pressButton('Send');

  expect(await screen.findByText('How many?')).toBeOnTheScreen();
});

it('restores the text of a refused comment', async () => {
  const app = createAffairsApp({ tasks: [TASK] });
  app.api.setResponse(`POST ${TASK_PATH}/comments`, rejectWith(404, 'not_found'));
  await app.launch(TASK_PATH);

  await fillField('Add a comment', 'How many?');
  await pressButton('Send');

  expect(await screen.findByDisplayValue('How many?')).toBeOnTheScreen();
});

it('sends only the edited field', async () => {
  const app = createAffairsApp({ tasks: [OWN_TASK] });
  const listBodies = recordBodies(app, `PATCH ${TASK_PATH}`);
  await app.launch(TASK_PATH);
  await pressButton('More');
  await pressButton('Edit task');

  await fillField('Title', 'Order lanyards');
  await pressButton('Save');

  expect(listBodies()).toEqual([{ title: 'Order lanyards' }]);
});

it('deletes a task after a confirmation', async () => {
  const app = createAffairsApp({ tasks: [OWN_TASK] });
  const listBodies = recordBodies(app, `DELETE ${TASK_PATH}`);
  await app.launch(TASK_PATH);
  await pressButton('More');
  await pressButton('Delete task');

  await pressButton('Delete');

  expect(listBodies()).toHaveLength(1);
});

it('shows who completed a task', async () => {
  const task = { ...OWN_TASK, status: 'done', closedBy: TASK.creator, closedAt: TASK.createdAt };

  await createAffairsApp({ tasks: [task] }).launch(TASK_PATH);

  expect(await screen.findByText(/^Completed by Leo Martin/)).toBeOnTheScreen();
});

it('says that a listed task is gone when it has been deleted', async () => {
  const app = await openAffairs([TASK]);
  app.api.setResponse(`GET ${TASK_PATH}`, rejectWith(404, 'not_found'));

  await pressButton(/Order badges/);

  expect(await screen.findByText('This is gone')).toBeOnTheScreen();
});

it('names the tab that lists a task assigned only to others', async () => {
  const app = createAffairsApp();
  app.api.setResponse(`POST ${ORG_PATH}/tasks`, {});
  await app.launch();
  for (const name of ['Quick actions', 'Assign a task', 'Assignees']) await pressButton(name);
  await pressButton(/Leo Martin/, 'checkbox');
  await pressButton('Done (1)');
  await fillField('Title', 'Order badges');

  await pressButton('Create task');

  expect(await screen.findByText(/under Affairs › Assigned by me/)).toBeOnTheScreen();
});
