import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAffairsApp, recordBodies, REQUEST, TEMPLATE } from '@/dev/testing/affairsApp';
import { ORG, ORG_PATH, PEER } from '@/dev/testing/fixtures';
import { advanceTime, fillField, pressButton } from '@/dev/testing/testApp';

const REQUEST_PATH = `${ORG_PATH}/approval-requests/${REQUEST.id}`;

async function openRequest(requestFields) {
  const app = createAffairsApp({ requestFields });
  await app.launch(REQUEST_PATH);
  await screen.findByText('$248.50');
  return app;
}

async function openResubmission() {
  const app = await openRequest({ state: 'rejected', canResubmit: true });
  await pressButton('Submit again');
  await screen.findByLabelText('Amount');
  return app;
}

/** Presses the dialog's button, which has the same name as the control that opened the dialog. */
async function confirmDialog(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(0);
}

it('updates the waiting count when the server reports a change', async () => {
  const app = createAffairsApp();
  await app.launch();
  await pressButton('Affairs', 'tab');
  app.api.setResponse(`GET ${ORG_PATH}/approval-counts`, { waitingCount: 2 });

  await act(async () =>
    app.realtime.emitEvent('resource:changed', {
      orgId: ORG.id,
      resource: 'approval-requests',
      id: REQUEST.id,
    }),
  );

  expect(await screen.findByRole('tab', { name: 'Approvals 2' })).toBeOnTheScreen();
});

describe('request', () => {
  it('disables the decision bar while offline', async () => {
    const app = await openRequest({ canDecide: true });

    await app.setOnline(false);

    expect(screen.getByText('Connection needed to make changes here.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('withdraws after a confirmation', async () => {
    const app = await openRequest({ canWithdraw: true });
    const listBodies = recordBodies(app, `POST ${REQUEST_PATH}/withdrawal`);
    await pressButton('More');
    await pressButton('Withdraw');

    await confirmDialog('Withdraw');

    expect(listBodies()).toHaveLength(1);
  });

  it('revokes with a comment', async () => {
    const app = await openRequest({ state: 'approved', canRevoke: true });
    const listBodies = recordBodies(app, `POST ${REQUEST_PATH}/revocation`);
    await pressButton('Revoke leave');
    await fillField('Comment', 'Trip cancelled');

    await confirmDialog('Revoke leave');

    expect(listBodies()).toEqual([{ comment: 'Trip cancelled' }]);
  });

  it('pays the prefilled amount', async () => {
    const app = await openRequest({ state: 'approved', canPay: true });
    const listBodies = recordBodies(app, `POST ${REQUEST_PATH}/payments`);
    await pressButton('Pay Leo Martin');

    await pressButton('Send payment');

    expect(listBodies()).toMatchObject([{ amountCents: 24850, memo: 'Expense claim' }]);
  });

  it('reassigns the current step to the chosen member', async () => {
    const app = await openRequest({ canReassign: true });
    const listBodies = recordBodies(app, `POST ${REQUEST_PATH}/reassignments`);
    await pressButton('More');
    await pressButton('Reassign this step');

    await pressButton(/Leo Martin/);

    expect(listBodies()).toEqual([{ approverId: PEER.id, expectedStep: 0 }]);
  });
});

describe('form', () => {
  it('shows the chain before submission', async () => {
    await openResubmission();

    expect(screen.getByText('Step 1')).toBeOnTheScreen();
    expect(screen.getByText('Leo Martin')).toBeOnTheScreen();
  });

  it('submits the prefilled values with an edited amount in minor units', async () => {
    const listBodies = recordBodies(await openResubmission(), `POST ${ORG_PATH}/approval-requests`);

    await fillField('Amount', '19.99');
    await pressButton('Submit');

    expect(listBodies()).toMatchObject([
      { templateId: TEMPLATE.id, values: { amount: 1999, reason: 'Train' } },
    ]);
  });

  it.each([
    ['1.234', 'Enter an amount like 12.50.'],
    ['', 'Fill in this field.'],
  ])('shows an error for the amount "%s"', async (text, expectedMessage) => {
    await openResubmission();

    await fillField('Amount', text);
    await pressButton('Submit');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the input and asks for a connection when submitted offline', async () => {
    const app = await openResubmission();
    await app.setOnline(false);

    await pressButton('Submit');

    expect(
      await screen.findByText('Connection needed. Check your network and try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('248.50')).toBeOnTheScreen();
  });
});

describe('template editor', () => {
  async function openTemplate() {
    const app = createAffairsApp();
    await app.launch();
    await pressButton('Management', 'tab');
    await pressButton('Approval templates');
    await pressButton(/Expense claim/);
    return recordBodies(app, `PATCH ${ORG_PATH}/approval-templates/${TEMPLATE.id}`);
  }

  it('saves reordered fields', async () => {
    const listBodies = await openTemplate();

    await pressButton('Move or remove Reason');
    await pressButton('Move up');
    await advanceTime(300);
    await pressButton('Save');

    expect(listBodies()).toEqual([{ fields: [TEMPLATE.fields[1], TEMPLATE.fields[0]] }]);
  });

  it('saves the department head as a step', async () => {
    const listBodies = await openTemplate();

    await pressButton(/Add department head/);
    await pressButton('Save');

    expect(listBodies()).toEqual([{ approverChain: [PEER.id, 'department_head'] }]);
  });

  it('archives a used template', async () => {
    const listBodies = await openTemplate();
    await pressButton('Archive template');

    await confirmDialog('Archive template');

    expect(listBodies()).toEqual([{ isArchived: true }]);
  });
});
