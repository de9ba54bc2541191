import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOrgWithGroup, listMessages } from './support/chat.js';
import { createUser } from './support/clients.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createUserWithNote(fields = {}) {
  const user = await createUser(server);
  const { body } = await user
    .post('/notes', { title: 'Plan', body: 'original', ...fields })
    .expect(201);
  return { user, notePath: `/notes/${body.id}` };
}

async function listBodies(user, query = {}) {
  const { body } = await user.get('/notes').query(query).expect(200);
  return body.items.map((note) => note.body).sort();
}

describe('notes', () => {
  it.each(['get', 'patch', 'delete'])('returns 404 for %s by another user', async (method) => {
    const { notePath } = await createUserWithNote();
    const otherUser = await createUser(server);

    expect((await otherUser[method](notePath, {})).status).toBe(404);
  });

  it.each([{ searchText: 'CAFE' }, { searchText: '饺子' }, { searchText: '%' }, { tag: 'Food' }])(
    'filters by %o',
    async (query) => {
      const { user } = await createUserWithNote();
      await user.post('/notes', { title: 'Café', body: '包饺子 100%', tags: ['Food'] });

      expect(await listBodies(user, query)).toEqual(['包饺子 100%']);
    },
  );

  it('lists each of the caller’s tags once', async () => {
    await createUserWithNote({ tags: ['Foreign'] });
    const { user } = await createUserWithNote({ tags: ['Work', 'Home'] });
    await user.post('/notes', { tags: ['Work'] });

    expect((await user.get('/note-tags')).body.items).toEqual([{ name: 'Home' }, { name: 'Work' }]);
  });

  it('deletes a note', async () => {
    const { user, notePath } = await createUserWithNote();

    await user.delete(notePath).expect(204);

    expect(await listBodies(user)).toEqual([]);
  });
});

describe('conflicts', () => {
  function saveBody(user, notePath, body, fields = {}) {
    return user
      .patch(notePath, { body, baseVersion: 1, editSessionId: randomUUID(), ...fields })
      .expect(200);
  }

  it('recreates a deleted note from a save with its title and body', async () => {
    const { user, notePath } = await createUserWithNote();
    await user.delete(notePath).expect(204);

    await saveBody(user, notePath, 'edited offline', { title: 'Plan' });

    expect(await listBodies(user)).toEqual(['edited offline']);
  });

  it('returns 404 for a partial save of a deleted note', async () => {
    const { user, notePath } = await createUserWithNote();
    await user.delete(notePath).expect(204);

    expect((await user.patch(notePath, { tags: ['Work'] })).status).toBe(404);
  });

  it('returns 404 for a complete save of another user’s note', async () => {
    const { notePath } = await createUserWithNote();
    const otherUser = await createUser(server);

    expect((await otherUser.patch(notePath, { title: 'Mine', body: '' })).status).toBe(404);
  });

  it('returns the id of the copy that keeps the overwritten text', async () => {
    const { user, notePath } = await createUserWithNote();
    await saveBody(user, notePath, 'tablet');

    const { body } = await saveBody(user, notePath, 'phone');

    expect((await user.get(`/notes/${body.conflictCopyId}`)).body).toMatchObject({
      body: 'tablet',
      isConflictCopy: true,
    });
  });

  it('keeps both texts of concurrent saves', async () => {
    const { user, notePath } = await createUserWithNote();

    await Promise.all([saveBody(user, notePath, 'phone'), saveBody(user, notePath, 'tablet')]);

    expect(await listBodies(user)).toEqual(['phone', 'tablet']);
  });

  it('makes no copy for consecutive saves of one editing session', async () => {
    const { user, notePath } = await createUserWithNote();
    const editSessionId = randomUUID();

    await saveBody(user, notePath, 'first', { editSessionId });
    await saveBody(user, notePath, 'second', { editSessionId });

    expect(await listBodies(user)).toEqual(['second']);
  });

  it('makes no copy when baseVersion is current', async () => {
    const { user, notePath } = await createUserWithNote();

    await saveBody(user, notePath, 'first');
    await saveBody(user, notePath, 'second', { baseVersion: 2 });

    expect(await listBodies(user)).toEqual(['second']);
  });

  it('makes no copy of identical text', async () => {
    const { user, notePath } = await createUserWithNote();

    await saveBody(user, notePath, 'same');
    await saveBody(user, notePath, 'same');

    expect(await listBodies(user)).toEqual(['same']);
  });
});

describe('sharing', () => {
  it('posts a card with the title and text', async () => {
    const { admin, member, group } = await createOrgWithGroup(server);

    await admin.post(`${group.path}/shared-notes`, { title: 'Plan', text: 'Ship it' }).expect(201);

    expect(await listMessages(member, group)).toMatchObject([
      { kind: 'note', card: { title: 'Plan' }, text: 'Ship it' },
    ]);
  });

  it('returns 400 for text longer than a message', async () => {
    const { admin, group } = await createOrgWithGroup(server);

    const response = await admin.post(`${group.path}/shared-notes`, {
      title: 'Plan',
      text: 'a'.repeat(5001),
    });

    expect(response.status).toBe(400);
  });

  it('returns 404 to a member outside the conversation', async () => {
    const { otherMember, group } = await createOrgWithGroup(server);

    const response = await otherMember.post(`${group.path}/shared-notes`, {
      title: 'Plan',
      text: '',
    });

    expect(response.status).toBe(404);
  });
});
