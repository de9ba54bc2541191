import { readSheet } from 'read-excel-file/node';
import writeXlsxFile from 'write-excel-file/node';
import { createUser } from './clients.js';
import { uploadFile } from './media.js';

export function createWorkbook(rows) {
  return writeXlsxFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer();
}

/**
 * Uploads `content` as `user`, by default the admin. `content` is a file's bytes or text, or a list
 * of CSV lines. Each method of the result returns a supertest request.
 */
export async function uploadSpreadsheet(
  { org, admin, user = admin },
  kind,
  content,
  name = 'file.csv',
) {
  const file = await uploadFile(user, org, {
    name,
    content: Array.isArray(content) ? content.join('\n') : content,
  });
  const source = { kind, fileId: file.id };
  return {
    fileId: file.id,
    getLayout: (settings = {}) =>
      user.get(`${org.path}/imports/layout`).query({ ...source, ...settings }),
    getPreview: (settings = {}) =>
      user.get(`${org.path}/imports/preview`).query({ ...source, ...settings }),
    postImport: (settings = {}) => user.post(`${org.path}/imports`, { ...source, ...settings }),
  };
}

export async function previewFile(fixture, kind, content, settings?) {
  const upload = await uploadSpreadsheet(fixture, kind, content);
  return (await upload.getPreview(settings).expect(200)).body;
}

/** Returns the counts. */
export async function importFile(fixture, kind, content, settings?) {
  const upload = await uploadSpreadsheet(fixture, kind, content);
  return (await upload.postImport(settings).expect(200)).body;
}

export async function exportFile({ org, admin, user = admin }, name, query = {}) {
  const response = await user
    .get(`${org.path}/exports/${name}`)
    .query(query)
    .responseType('blob')
    .expect(200);
  return response.body;
}

/** Returns the rows of an export as objects whose keys are its headers. */
export async function exportRecords(fixture, name, query?) {
  const [headers, ...rows] = await readSheet(await exportFile(fixture, name, query));
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
}

export async function listRecords({ org, admin }, resource) {
  return (await admin.get(`${org.path}/${resource}`).expect(200)).body.items;
}

/** Invites a new user by an import. `invitationPath` is their own invitation's URL. */
export async function inviteUser(server, fixture) {
  const invitee = await createUser(server, 'Nadia');
  await importFile(fixture, 'roster', [
    'Name,Email,Department,Position,Hire date,Type,Status',
    `Nadia Petrova,${invitee.email},Design,Illustrator,2026-11-02,Part-time,Probation`,
  ]);
  const [invitation] = await listRecords(fixture, 'invitations');
  return { invitee, invitation, invitationPath: `/me/invitations/${invitation.id}` };
}
