import { uploadFile } from './media.js';

/** Returns the item with `path`, its URL. */
export async function createItem(user, org, fields) {
  const { body } = await user.post(`${org.path}/file-items`, fields).expect(201);
  return { ...body, path: `${org.path}/file-items/${body.id}` };
}

export function createFolder(user, org, name, parent?) {
  return createItem(user, org, { name, isFolder: true, parentId: parent?.id });
}

export async function uploadItem(user, org, file) {
  return createItem(user, org, { url: (await uploadFile(user, org, file)).url });
}

export async function listItems(user, org, query = {}) {
  return (await user.get(`${org.path}/file-items`).query(query).expect(200)).body.items;
}

export async function listNames(user, org, query?) {
  return (await listItems(user, org, query)).map((item) => item.name);
}

export function saveText(user, item, text, fields = {}) {
  return user.put(`${item.path}/content`, { text, baseVersion: item.version, ...fields });
}

export async function downloadText(user, url) {
  return (await user.get(url).expect(200)).body.toString();
}
