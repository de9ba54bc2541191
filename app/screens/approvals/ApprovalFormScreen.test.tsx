import { fireEvent, screen } from '@testing-library/react-native';
import { createAffairsApp, recordBodies, TEMPLATE } from '@/dev/testing/affairsApp';
import { buildPage, ORG_PATH } from '@/dev/testing/fixtures';
import { advanceTime, pressButton } from '@/dev/testing/testApp';

const LEAVE_TEMPLATE = {
  ...TEMPLATE,
  name: 'Leave',
  kind: 'leave',
  fields: [
    { key: 'startDate', label: 'First day', type: 'date', isRequired: true, options: [] },
    { key: 'endDate', label: 'Last day', type: 'date', isRequired: true, options: [] },
    { key: 'portion', label: 'Time off', type: 'choice', isRequired: true, options: ['full'] },
  ],
};

/** Returns a function that lists the submitted bodies. */
async function openLeaveForm() {
  const app = createAffairsApp();
  app.api.setResponse(`GET ${ORG_PATH}/approval-templates`, buildPage([LEAVE_TEMPLATE]));
  app.api.setResponse(`GET ${ORG_PATH}/approval-templates/${TEMPLATE.id}`, LEAVE_TEMPLATE);
  await app.launch();
  for (const name of ['Quick actions', 'Request approval', /^Leave/]) await pressButton(name);
  return recordBodies(app, `POST ${ORG_PATH}/approval-requests`);
}

async function pickDate(label, date) {
  await pressButton(label);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(`${date}T12:00`));
  await advanceTime(0);
}

it('requests one whole day of leave when only the first day is picked', async () => {
  const listBodies = await openLeaveForm();

  await pickDate('First day', '2027-02-01');
  await pressButton('Submit');

  expect(listBodies()).toMatchObject([
    { values: { startDate: '2027-02-01', endDate: '2027-02-01', portion: 'full' } },
  ]);
});

it('keeps a last day that follows the picked first day', async () => {
  const listBodies = await openLeaveForm();
  await pickDate('Last day', '2027-02-05');

  await pickDate('First day', '2027-02-01');
  await pressButton('Submit');

  expect(listBodies()).toMatchObject([{ values: { endDate: '2027-02-05' } }]);
});
