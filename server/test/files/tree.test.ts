import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { connectSocket } from '../support/clients.js';
import { createFolder, createItem, downloadText, listNames, uploadItem } from '../support/files.js';
import { uploadFile } from '../support/media.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let org, admin, member;

beforeEach(async () => {
  ({ org, admin, member } = await createOrgWithMembers(server));
});

/** Returns the deepest of `levelCount` nested folders. */
async function createNestedFolders(levelCount) {
  let parent;
  for (let level = 1; level <= levelCount; level += 1) {
    parent = await createFolder(member, org, `Level ${level}`, parent);
  }
  return parent;
}

async function listTrashedNames() {
  const { body } = await member.get(`${org.path}/trashed-file-items`).expect(200);
  return body.items.map((item) => item.name);
}

describe('creating', () => {
  it('lets another member download an added upload', async () => {
    const item = await uploadItem(member, org, { content: 'Agenda' });

    expect(await downloadText(admin, item.url)).toBe('Agenda');
  });

  it('returns 404 for the upload of another member', async () => {
    const { url } = await uploadFile(admin, org);

    await member.post(`${org.path}/file-items`, { url }).expect(404);
  });

  it('returns 404 when the parent is a file', async () => {
    const file = await createItem(member, org, { name: 'a.txt' });

    await member.post(`${org.path}/file-items`, { name: 'b.txt', parentId: file.id }).expect(404);
  });

  it('returns 400 for a folder at level 21', async () => {
    const { id: parentId } = await createNestedFolders(20);

    const { body } = await member.post(`${org.path}/file-items`, {
      name: 'Deep',
      isFolder: true,
      parentId,
    });

    expect(body).toMatchObject({ status: 400, code: 'folder_too_deep' });
  });

  it('publishes the change to other members', async () => {
    const socket = await connectSocket(admin);

    const { id } = await createFolder(member, org, 'Plans');

    await expect
      .poll(() => socket.listEvents('resource:changed'))
      .toContainEqual({ orgId: org.id, resource: 'fileItems', id });
  });

  it('hides an item and its content from another org', async () => {
    const item = await uploadItem(member, org);
    const other = await createOrgWithMembers(server);

    await other.admin.get(`${other.org.path}/file-items/${item.id}`).expect(404);
    await other.admin.get(`${other.org.path}${item.url}/text`).expect(404);
  });
});

describe('names', () => {
  it.each([
    [{ name: 'Plan.md' }, 'Plan (2).md'],
    [{ name: '.env' }, '.env (2)'],
    [{ name: 'v1.2', isFolder: true }, 'v1.2 (2)'],
    [{ name: `${'a'.repeat(197)}.md` }, `${'a'.repeat(193)} (2).md`],
  ])('numbers the second %j', async (fields, expectedName) => {
    await createItem(member, org, fields);

    expect((await createItem(member, org, fields)).name).toBe(expectedName);
  });

  it('numbers concurrent uploads of one name', async () => {
    await Promise.all([1, 2, 3].map(() => uploadItem(member, org, { name: 'a.txt' })));

    expect((await listNames(member, org)).sort()).toEqual(['a (2).txt', 'a (3).txt', 'a.txt']);
  });

  it('numbers a rename to a taken name in another letter case', async () => {
    await createFolder(member, org, 'Plans');
    const item = await createFolder(member, org, 'Drafts');

    expect((await member.patch(item.path, { name: 'PLANS' })).body.name).toBe('PLANS (2)');
  });

  it('lets an item change the letter case of its own name', async () => {
    const item = await createFolder(member, org, 'plans');

    expect((await member.patch(item.path, { name: 'Plans' })).body.name).toBe('Plans');
  });

  it('gives the upload the new name', async () => {
    const item = await uploadItem(member, org, { name: 'a.txt' });

    const { body } = await admin.patch(item.path, { name: 'b.txt' });

    expect(body).toMatchObject({ version: 1, attachment: { name: 'b.txt' } });
  });
});

describe('listing', () => {
  it.each([
    ['name', ['Zoo', 'agenda.txt', 'Week 2.txt', 'Week 10.txt']],
    ['updatedAt', ['Zoo', 'Week 2.txt', 'agenda.txt', 'Week 10.txt']],
    ['size', ['Zoo', 'Week 10.txt', 'Week 2.txt', 'agenda.txt']],
  ])('pages by %s with folders first', async (sortBy, expectedNames) => {
    await createFolder(member, org, 'Zoo');
    for (const [name, text] of [
      ['Week 10.txt', 'ccc'],
      ['agenda.txt', 'a'],
      ['Week 2.txt', 'bb'],
    ]) {
      server.clock.advanceTime(1000);
      await createItem(member, org, { name, text });
    }

    const { body } = await member.get(`${org.path}/file-items`).query({ sortBy, limit: 1 });
    const laterNames = await listNames(member, org, { sortBy, cursor: body.nextCursor });

    expect([body.items[0].name, ...laterNames]).toEqual(expectedNames);
  });

  it('returns the path of the listed folder', async () => {
    const { id: parentId } = await createNestedFolders(3);

    const { body } = await member.get(`${org.path}/file-items`).query({ parentId });

    expect(body.path.map((segment) => segment.name)).toEqual(['Level 1', 'Level 2', 'Level 3']);
  });
});

describe('moving', () => {
  it('numbers a file whose name is taken in the destination', async () => {
    const { id: parentId } = await createFolder(member, org, 'Plans');
    await createItem(member, org, { name: 'a.txt', parentId });
    const item = await createItem(member, org, { name: 'a.txt' });

    const { body } = await member.patch(item.path, { parentId });

    expect(body).toMatchObject({ parentId, name: 'a (2).txt' });
  });

  it.each(['itself', 'descendant'])('returns 409 for a move into %s', async (target) => {
    const itself = await createFolder(member, org, 'A');
    const descendant = await createFolder(member, org, 'B', itself);

    const { body } = await member.patch(itself.path, {
      parentId: { itself, descendant }[target].id,
    });

    expect(body).toMatchObject({ status: 409, code: 'folder_cycle' });
  });

  it('refuses one of two concurrent moves that would form a cycle', async () => {
    const first = await createFolder(member, org, 'A');
    const second = await createFolder(member, org, 'B');

    const responses = await Promise.all([
      member.patch(first.path, { parentId: second.id }),
      admin.patch(second.path, { parentId: first.id }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('returns 400 when a descendant would end up at level 21', async () => {
    const { id: parentId } = await createNestedFolders(19);
    const item = await createFolder(member, org, 'A');
    await createFolder(member, org, 'B', item);

    await member.patch(item.path, { parentId }).expect(400);
  });
});

describe('trash', () => {
  let parent, file;

  beforeEach(async () => {
    parent = await createFolder(member, org, 'Plans');
    file = await createItem(member, org, { name: 'a.txt', parentId: parent.id });
  });

  it('hides the descendants of a deleted folder', async () => {
    await admin.delete(parent.path).expect(204);

    await member.get(file.path).expect(404);
  });

  it('lists a deleted folder without its descendants', async () => {
    await admin.delete(parent.path);

    expect(await listTrashedNames()).toEqual(['Plans']);
  });

  it('restores a folder with its descendants on day 29', async () => {
    await admin.delete(parent.path);
    server.clock.advanceTime(29 * DAY_MS);
    await server.runScheduledJob('purge_file_trash');

    await member.post(`${parent.path}/restoration`).expect(200);

    expect(await listNames(member, org, { parentId: parent.id })).toEqual(['a.txt']);
  });

  it('leaves a separately deleted file in the trash when its folder is restored', async () => {
    await member.delete(file.path);
    await member.delete(parent.path);

    await member.post(`${parent.path}/restoration`);

    expect(await listTrashedNames()).toEqual(['a.txt']);
  });

  it('restores to the top level when the parent is in the trash', async () => {
    await member.delete(file.path);
    await member.delete(parent.path);

    await member.post(`${file.path}/restoration`);

    expect(await listNames(member, org)).toEqual(['a.txt']);
  });

  it('numbers a restored item whose name has been taken', async () => {
    await member.delete(file.path);
    await createItem(member, org, { name: 'a.txt', parentId: parent.id });

    const { body } = await member.post(`${file.path}/restoration`);

    expect(body).toMatchObject({ name: 'a (2).txt', parentId: parent.id });
  });

  it('returns 404 for a restoration after 30 days', async () => {
    await member.delete(file.path);
    server.clock.advanceTime(30 * DAY_MS);

    await member.post(`${file.path}/restoration`).expect(404);
  });

  it('ends access to the content of purged descendants', async () => {
    await member.delete(parent.path);
    server.clock.advanceTime(30 * DAY_MS);

    await server.runScheduledJob('purge_file_trash');

    await admin.get(file.url).expect(404);
  });

  it('is deleted with its org', async () => {
    await member.delete(file.path);

    await server.db.deleteFrom('orgs').where('id', '=', org.id).execute();

    const query = server.db.selectFrom('fileVersions').select('id').where('orgId', '=', org.id);
    expect(await query.execute()).toEqual([]);
  });
});
