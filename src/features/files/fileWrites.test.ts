import { rejectWith } from '@/dev/testing/fakeApi';
import { ORG, ORG_PATH } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp } from '@/dev/testing/testApp';
import { startTestSession } from '@/dev/testing/testSession';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import { saveFileText } from './contentWrites';
import { applyDirectoryChanges, applyTrashChanges } from './pendingFiles';
import { createFolder, deleteFileItem, moveFileItem, restoreFileItem } from './treeWrites';

const LIST_PATH = `${ORG_PATH}/file-items`;
const FILE = { id: 'file-1', orgId: ORG.id, parentId: null, name: 'Plan.md', version: 1 };
const TOP_LEVEL = { orgId: ORG.id, parentId: null };
let app, store;

beforeEach(async () => {
  app = createTestApp();
  ({ store } = await startTestSession(app));
  await app.setOnline(false);
});

function listEntries() {
  return selectOutboxEntries(store.getState());
}

it('holds a move back until the earlier creation of a folder is answered', async () => {
  app.api.setResponse(`POST ${LIST_PATH}`, () => new Promise(() => {}));
  await store.dispatch(createFolder(TOP_LEVEL, 'Plans'));
  await store.dispatch(moveFileItem(FILE, listEntries()[0].change.recordId));

  await app.setOnline(true);
  await advanceTime(1000);

  expect(app.api.listRequests(`POST ${LIST_PATH}`)).toHaveLength(1);
  expect(app.api.listRequests(`PATCH ${LIST_PATH}/file-1`)).toEqual([]);
});

it('sends later changes of other items after a refused move', async () => {
  app.api.setResponse(`PATCH ${LIST_PATH}/file-1`, rejectWith(404, 'not_found'));
  app.api.setResponse(`POST ${LIST_PATH}`, {});
  await store.dispatch(moveFileItem(FILE, 'absent'));
  await store.dispatch(deleteFileItem(FILE));
  await store.dispatch(createFolder(TOP_LEVEL, 'Plans'));

  await app.setOnline(true);
  await advanceTime(1000);

  expect(app.api.listRequests(`POST ${LIST_PATH}`)).toHaveLength(1);
});

it('shows an unsent move in its destination only', async () => {
  await store.dispatch(moveFileItem(FILE, 'plans'));

  expect(applyDirectoryChanges([FILE], listEntries(), null)).toEqual([]);
  expect(applyDirectoryChanges([], listEntries(), 'plans')).toMatchObject([{ name: 'Plan.md' }]);
});

it('shows an unsent deletion in the trash', async () => {
  await store.dispatch(deleteFileItem(FILE));

  expect(applyTrashChanges([], listEntries())).toMatchObject([{ name: 'Plan.md' }]);
});

it('returns an item that was deleted and restored offline to its folder', async () => {
  await store.dispatch(deleteFileItem(FILE));
  await store.dispatch(restoreFileItem(FILE));

  expect(applyTrashChanges([], listEntries())).toEqual([]);
  expect(applyDirectoryChanges([FILE], listEntries(), null)).toMatchObject([{ name: 'Plan.md' }]);
});

it('stores the text of an unsent save once', async () => {
  await store.dispatch(saveFileText(FILE, 'Long text'));

  expect(JSON.stringify(listEntries()).match(/Long text/g)).toHaveLength(1);
});
