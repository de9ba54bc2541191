import sharp from 'sharp';

export function createImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** Returns the supertest request. `org` is null for an avatar. */
export function requestUpload(user, org, { content = 'text', name = 'file.txt', ...fields } = {}) {
  return user
    .post('/files')
    .field({ ...(org && { orgId: org.id }), fileName: name, ...fields })
    .attach('file', Buffer.from(content), name);
}

export async function uploadFile(user, org, file) {
  return (await requestUpload(user, org, file).expect(201)).body;
}

export async function uploadPhoto(user, org) {
  return uploadFile(user, org, { content: await createImage().toBuffer(), name: 'photo.jpg' });
}
