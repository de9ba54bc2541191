import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildPage, ORG_PATH, USER } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const SAVE_ROUTE = 'PATCH /notes/note-1';
const NOTE = {
  id: 'note-1',
  userId: USER.id,
  title: 'Plan',
  body: 'Original',
  tags: ['Work'],
  version: 3,
  isConflictCopy: false,
  updatedAt: '2027-01-07T10:00:00.000Z',
};
const OTHER_NOTE = { ...NOTE, id: 'note-2', title: 'Crêpes', tags: ['Home'] };

async function openNoteList(app) {
  await app.launch();
  await pressButton(/^Me\b/, 'tab');
  await pressButton('Notes');
  await screen.findByText('Crêpes');
}

async function createAppWithNotes(fields = {}) {
  const app = createTestApp();
  app.api.setResponse('GET /notes', buildPage([{ ...NOTE, ...fields }, OTHER_NOTE]));
  app.api.setResponse('POST /notes', NOTE);
  app.api.setResponse(SAVE_ROUTE, { ...NOTE, conflictCopyId: null });
  await openNoteList(app);
  return app;
}

async function openNote(fields = {}) {
  const app = await createAppWithNotes(fields);
  await pressButton(/^Plan/);
  return app;
}

describe('saving', () => {
  it('saves typed text with the version that it started from', async () => {
    const app = await openNote();

    await fillField('Note text', 'Edited');
    await advanceTime(1500);

    expect(app.api.listRequests(SAVE_ROUTE)).toMatchObject([
      { body: { body: 'Edited', baseVersion: 3 } },
    ]);
  });

  it('keeps text typed offline just before leaving, across a restart', async () => {
    const app = await openNote();
    await app.setOnline(false);
    await fillField('Note text', 'Edited offline');
    await pressButton('Back');

    await openNoteList(app);

    expect(screen.getByText('Edited offline')).toBeOnTheScreen();
  });

  it('saves a tag that is typed but not added when the editor closes', async () => {
    const app = await openNote();

    await fillField('Add a tag', 'Board');
    await pressButton('Back');

    expect(app.api.listRequests(SAVE_ROUTE)).toMatchObject([{ body: { tags: ['Work', 'Board'] } }]);
  });

  it('creates a new note once, however often it is saved offline', async () => {
    const app = await createAppWithNotes();
    await app.setOnline(false);
    await pressButton('New note');
    for (const text of ['One', 'One two']) {
      await fillField('Note text', text);
      await advanceTime(1500);
    }

    await app.setOnline(true);
    await advanceTime(500);

    expect(app.api.listRequests('POST /notes')).toHaveLength(1);
  });

  it('creates nothing for a blank note', async () => {
    const app = await createAppWithNotes();
    await pressButton('New note');

    await fillField('Note text', ' ');
    await pressButton('Back');

    expect(app.api.listRequests('POST /notes')).toEqual([]);
  });

  it('tells the user about a conflict copy', async () => {
    const app = await openNote();
    app.api.setResponse(SAVE_ROUTE, { ...NOTE, conflictCopyId: 'note-3' });

    await fillField('Note text', 'Edited');

    expect(await screen.findByText(/That version is kept as a copy/)).toBeOnTheScreen();
  });

  it('does not save a note that is being deleted', async () => {
    const app = await openNote();
    app.api.setResponse('DELETE /notes/note-1', null);
    await fillField('Note text', 'Edited');
    await fillField('Add a tag', 'Board');

    await pressButton('Delete note');
    await pressButton('Delete');

    await screen.findByText('Deleted');
    expect(app.api.listRequests(SAVE_ROUTE)).toEqual([]);
  });
});

describe('filtering offline', () => {
  it.each([
    ['search text', () => fillField('Search notes', 'crepes')],
    ['tag', () => pressButton('Home', 'tab')],
  ])('filters by %s', async (_name, applyFilter) => {
    const app = await createAppWithNotes();
    await app.setOnline(false);

    await applyFilter();
    await advanceTime(300);

    expect(screen.getByText('Crêpes')).toBeOnTheScreen();
    expect(screen.queryByText('Plan')).toBeNull();
  });
});

describe('sharing', () => {
  it('asks to shorten a note that is too long for a chat', async () => {
    const app = await openNote({ body: 'a'.repeat(5003) });
    app.api.setResponse(`POST ${ORG_PATH}/conversations`, null);

    for (const label of ['Share', 'Send to a chat', /Leo Martin/]) await pressButton(label);

    expect(await screen.findByText(/3 characters too long for a chat/)).toBeOnTheScreen();
  });

  it('asks to shorten a note that is too long for Circles', async () => {
    await openNote({ body: 'a'.repeat(2000) });

    await pressButton('Share');
    await pressButton('Post to Circles');

    expect(await screen.findByText(/6 characters too long for a post/)).toBeOnTheScreen();
  });

  it('passes the title and text to the system share sheet', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openNote();

    await pressButton('Share');
    await pressButton('Share with another app');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'Plan\n\nOriginal' });
  });
});
